//! Applies a batch of marker updates, and emits the events that follow from it.

use uuid::Uuid;

use super::{ConversationRead, MarkerStatus, MessageStatusChanged, UpdateMarkerRequest};
use crate::auth::AuthenticatedDevice;
use crate::batcher::BatchRequest;
use crate::state::AppState;

pub struct PendingMarker {
    pub reader: AuthenticatedDevice,
    pub request: UpdateMarkerRequest,
}

pub struct MarkerResult {
    pub is_member: bool,
    previous_delivered_sequence_number: i64,
    delivered_sequence_number: i64,
    previous_read_sequence_number: i64,
    read_sequence_number: i64,
}

/// One marker of one member that has moved.
struct MarkerAdvance {
    conversation_id: Uuid,
    user_id: Uuid,
    status: MarkerStatus,
    previous_sequence_number: i64,
    sequence_number: i64,
}

impl BatchRequest for PendingMarker {
    type Response = MarkerResult;

    fn get_lane_key(&self) -> Uuid {
        self.request.conversation_id
    }

    async fn run_batch(state: &AppState, markers: &[Self]) -> anyhow::Result<Vec<MarkerResult>> {
        let results = sqlx::query_file_as!(
            MarkerResult,
            "src/messages/receipts/advance_markers.sql",
            &collect_column(markers, |marker| marker.request.conversation_id),
            &collect_column(markers, |marker| marker.reader.user_id),
            &collect_column(markers, |marker| marker.reader.device_id),
            &collect_column(markers, |marker| marker.request.status
                == MarkerStatus::Read),
            &collect_column(markers, |marker| marker.request.sequence_number),
        )
        .fetch_all(&state.message_batchers.db)
        .await?;

        let advances: Vec<MarkerAdvance> = markers
            .iter()
            .zip(&results)
            .flat_map(list_advances)
            .collect();
        if !advances.is_empty() {
            emit_conversation_reads(state, &advances);
            emit_status_changes(state, &advances).await?;
        }

        Ok(results)
    }
}

fn list_advances((marker, result): (&PendingMarker, &MarkerResult)) -> Vec<MarkerAdvance> {
    let create_advance = |status, previous_sequence_number, sequence_number| MarkerAdvance {
        conversation_id: marker.request.conversation_id,
        user_id: marker.reader.user_id,
        status,
        previous_sequence_number,
        sequence_number,
    };

    let mut advances = vec![
        create_advance(
            MarkerStatus::Delivered,
            result.previous_delivered_sequence_number,
            result.delivered_sequence_number,
        ),
        create_advance(
            MarkerStatus::Read,
            result.previous_read_sequence_number,
            result.read_sequence_number,
        ),
    ];
    advances.retain(|advance| advance.sequence_number > advance.previous_sequence_number);

    advances
}

fn emit_conversation_reads(state: &AppState, advances: &[MarkerAdvance]) {
    for advance in advances
        .iter()
        .filter(|advance| advance.status == MarkerStatus::Read)
    {
        let event = ConversationRead {
            conversation_id: advance.conversation_id,
            last_read_sequence_number: advance.sequence_number,
        };
        state.realtime.emit_to_users(&[advance.user_id], &event);
    }
}

/// Runs after the markers' commit: of two nodes that move a group's last two markers at once, at
/// least one then sees both.
async fn emit_status_changes(state: &AppState, advances: &[MarkerAdvance]) -> sqlx::Result<()> {
    let changes = sqlx::query_file!(
        "src/messages/receipts/list_status_changes.sql",
        &collect_column(advances, |advance| advance.conversation_id),
        &collect_column(advances, |advance| advance.user_id),
        &collect_column(advances, |advance| advance.status == MarkerStatus::Read),
        &collect_column(advances, |advance| advance.previous_sequence_number),
        &collect_column(advances, |advance| advance.sequence_number),
    )
    .fetch_all(&state.message_batchers.db)
    .await?;

    for change in changes {
        let event = MessageStatusChanged {
            conversation_id: change.conversation_id,
            delivered_sequence_number: change.delivered_sequence_number,
            read_sequence_number: change.read_sequence_number,
        };
        state.realtime.emit_to_users(&[change.author_id], &event);
    }

    Ok(())
}

fn collect_column<Row, Value>(rows: &[Row], get_value: impl Fn(&Row) -> Value) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
