mod history_transfer;
mod linking;
mod test_link;
mod web;
