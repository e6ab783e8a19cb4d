use sqlx::PgPool;

use super::receipts::PendingMarker;
use super::send::PendingSend;
use crate::batcher::{Batcher, create_batch_pool};

/// The queues in which sends and marker updates wait to share a statement.
pub struct MessageBatchers {
    pub(super) db: PgPool,
    pub(super) sends: Batcher<PendingSend>,
    pub(super) markers: Batcher<PendingMarker>,
}

impl MessageBatchers {
    pub fn new(db: &PgPool) -> Self {
        Self {
            db: create_batch_pool(db, 2),
            sends: Batcher::default(),
            markers: Batcher::default(),
        }
    }
}
