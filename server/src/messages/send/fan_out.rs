//! Delivers committed sends: `message:new` to connected devices, a push job for the others.

use std::collections::HashSet;

use serde::Serialize;
use uuid::Uuid;

use super::batch::{PendingSend, SendOutcome, SendResult};
use crate::conversations::DevicePublicKeys;
use crate::jobs::enqueue_jobs;
use crate::messages::push::MessagePushJob;
use crate::messages::types::{MessageEntry, MessageKey, MessagePayload};
use crate::state::AppState;

/// The field that completes a `MessageEntry` to a `Message`.
#[derive(Serialize)]
struct KeyField {
    key: MessageKey,
}

struct PushCandidate {
    message_id: Uuid,
    device_ids: Vec<Uuid>,
}

pub fn fan_out_messages(state: &AppState, sends: &[PendingSend], results: &[SendResult]) {
    let mut push_candidates = Vec::new();

    for (send, result) in sends.iter().zip(results) {
        if result.outcome != SendOutcome::Accepted {
            continue;
        }

        emit_message(state, send, result);
        if send.request.kind.has_push() && !result.push_device_ids.is_empty() {
            let device_ids = result.push_device_ids.clone();
            push_candidates.push(PushCandidate {
                message_id: send.request.id,
                device_ids,
            });
        }
    }

    if !push_candidates.is_empty() {
        state.spawn_task(enqueue_push_jobs(state.clone(), push_candidates));
    }
}

fn emit_message(state: &AppState, send: &PendingSend, result: &SendResult) {
    let PendingSend { sender, request } = send;
    let entry = MessageEntry {
        id: request.id,
        conversation_id: request.conversation_id,
        sequence_number: result.sequence_number,
        kind: request.kind,
        sender_id: sender.user_id,
        target_message_id: request.target_message_id,
        created_at: result.created_at,
        deleted_at: None,
        payload: Some(MessagePayload {
            format_version: request.format_version,
            ciphertext: request.ciphertext.clone(),
            signature: request.signature.clone(),
            sender_device: DevicePublicKeys {
                id: sender.device_id,
                user_id: sender.user_id,
                encryption_public_key: result.encryption_public_key.clone(),
                signing_public_key: result.signing_public_key.clone(),
            },
        }),
        reference: None,
    };

    let key_fields = request
        .wrapped_keys
        .iter()
        .filter(|(id, _)| **id != sender.device_id && !result.excluded_device_ids.contains(id))
        .map(|(&device_id, wrapped_key)| {
            let key = MessageKey {
                ephemeral_public_key: request.ephemeral_public_key.clone(),
                wrapped_key: wrapped_key.clone(),
            };
            (device_id, KeyField { key })
        });

    state.realtime.emit_per_device(&entry, key_fields);
}

/// Writes one statement for the whole batch, and none if every device is connected.
async fn enqueue_push_jobs(state: AppState, candidates: Vec<PushCandidate>) -> anyhow::Result<()> {
    let device_ids: HashSet<Uuid> = candidates
        .iter()
        .flat_map(|candidate| &candidate.device_ids)
        .copied()
        .collect();
    let connected_ids = state
        .realtime
        .list_connected_devices(&Vec::from_iter(device_ids))
        .await;

    let jobs: Vec<MessagePushJob> = candidates
        .iter()
        .filter(|candidate| {
            candidate
                .device_ids
                .iter()
                .any(|id| !connected_ids.contains(id))
        })
        .map(|candidate| MessagePushJob {
            message_id: candidate.message_id,
        })
        .collect();
    if !jobs.is_empty() {
        enqueue_jobs(&mut *state.db.acquire().await?, &jobs).await?;
    }

    Ok(())
}
