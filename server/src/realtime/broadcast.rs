use std::borrow::Cow;
use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use serde_json::{Map, Value};
use socketioxide::extract::SocketRef;
use socketioxide::{SendError, SocketError};
use uuid::Uuid;

use super::connections::{Connections, Recipient};

type JsonObject = Map<String, Value>;

/// One operation on sockets, complete with all its recipients.
#[derive(Serialize, Deserialize)]
pub enum Broadcast {
    Event {
        name: Cow<'static, str>,
        payload: Box<RawValue>,
        recipients: HashSet<Recipient>,
    },
    PerDeviceEvent {
        name: Cow<'static, str>,
        shared_properties: JsonObject,
        device_properties: Vec<(Uuid, JsonObject)>,
    },
    Disconnect {
        device_ids: Vec<Uuid>,
    },
}

#[derive(Serialize)]
struct MergedPayload<'a> {
    #[serde(flatten)]
    shared: &'a JsonObject,
    #[serde(flatten)]
    own: &'a JsonObject,
}

impl Broadcast {
    /// Applies the operation to the sockets of this node.
    pub fn deliver(&self, connections: &Connections) {
        match self {
            Self::Event {
                name,
                payload,
                recipients,
            } => {
                for socket in connections.list_sockets(recipients.iter().copied()) {
                    handle_send_result(&socket, socket.emit(name, payload));
                }
            }
            Self::PerDeviceEvent {
                name,
                shared_properties: shared,
                device_properties,
            } => {
                for (device_id, own) in device_properties {
                    for socket in connections.list_sockets([Recipient::Device(*device_id)]) {
                        handle_send_result(
                            &socket,
                            socket.emit(name, &MergedPayload { shared, own }),
                        );
                    }
                }
            }
            Self::Disconnect { device_ids } => {
                for socket in
                    connections.list_sockets(device_ids.iter().copied().map(Recipient::Device))
                {
                    socket.close_connection();
                }
            }
        }
    }
}

/// Serializes a value that must be a JSON object.
pub fn convert_to_object(value: &impl Serialize) -> serde_json::Result<JsonObject> {
    match serde_json::to_value(value)? {
        Value::Object(object) => Ok(object),
        _ => Err(serde::ser::Error::custom("payload must be a JSON object")),
    }
}

/// Closes a socket whose full buffer dropped a packet, so that its client resynchronizes.
pub fn handle_send_result(socket: &SocketRef, result: Result<(), SendError>) {
    match result {
        Ok(()) | Err(SendError::Socket(SocketError::Closed)) => {}
        Err(SendError::Socket(SocketError::InternalChannelFull)) => socket.close_connection(),
        Err(SendError::Serialize(error)) => {
            tracing::error!(%error, "cannot encode a socket packet")
        }
    }
}
