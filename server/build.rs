fn main() {
    // `sqlx::migrate!` embeds the directory, and cargo does not detect a new file by itself.
    println!("cargo:rerun-if-changed=migrations");
}
