mod access;
mod capacity;
mod fixtures;
mod history;
mod ringing;
mod signalling;
mod timeouts;
