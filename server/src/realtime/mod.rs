//! Socket.IO. Every event that the server emits goes through [`Realtime`].
//!
//! Events are best effort and PostgreSQL is authoritative: emit after the commit, and let a
//! client that reconnects fetch what it missed.

mod broadcast;
mod connections;
mod events;
mod service;

use std::collections::HashSet;

use serde::Serialize;
use serde_json::value::to_raw_value;
use uuid::Uuid;

use broadcast::{Broadcast, convert_to_object};
use connections::{Connections, Recipient};

pub use events::EventRegistry;
pub use service::create_layer;

/// The payload of an event that the server emits.
pub trait ServerEvent: Serialize {
    const NAME: &str;
}

/// Emits events to connected devices.
#[derive(Default)]
pub struct Realtime {
    connections: Connections,
}

impl Realtime {
    /// Emits `event` to every device of each user.
    pub fn emit_to_users(&self, user_ids: &[Uuid], event: &impl ServerEvent) {
        self.emit_to_recipients(user_ids.iter().copied().map(Recipient::User), event);
    }

    /// Emits `event` to each device.
    pub fn emit_to_devices(&self, device_ids: &[Uuid], event: &impl ServerEvent) {
        self.emit_to_recipients(device_ids.iter().copied().map(Recipient::Device), event);
    }

    /// Emits `event` to each device, extended with the properties that only that device may see.
    pub fn emit_per_device<E: ServerEvent>(
        &self,
        event: &E,
        device_properties: impl IntoIterator<Item = (Uuid, impl Serialize)>,
    ) {
        let create_broadcast = || {
            Ok(Broadcast::PerDeviceEvent {
                name: E::NAME.into(),
                shared_properties: convert_to_object(event)?,
                device_properties: device_properties
                    .into_iter()
                    .map(|(device_id, properties)| Ok((device_id, convert_to_object(&properties)?)))
                    .collect::<serde_json::Result<_>>()?,
            })
        };

        self.publish(create_broadcast());
    }

    /// Closes the devices' sockets. A token is checked only on connection, so whatever ends a
    /// session must call this.
    pub fn disconnect_devices(&self, device_ids: &[Uuid]) {
        self.publish(Ok(Broadcast::Disconnect {
            device_ids: device_ids.to_vec(),
        }));
    }

    /// Returns those of `device_ids` that have an open socket.
    pub async fn list_connected_devices(&self, device_ids: &[Uuid]) -> HashSet<Uuid> {
        device_ids
            .iter()
            .copied()
            .filter(|device_id| self.connections.contains(Recipient::Device(*device_id)))
            .collect()
    }

    fn emit_to_recipients<E: ServerEvent>(
        &self,
        recipients: impl Iterator<Item = Recipient>,
        event: &E,
    ) {
        self.publish(to_raw_value(event).map(|payload| Broadcast::Event {
            name: E::NAME.into(),
            payload,
            recipients: recipients.collect(),
        }));
    }

    fn publish(&self, broadcast: serde_json::Result<Broadcast>) {
        match broadcast {
            Ok(broadcast) => broadcast.deliver(&self.connections),
            Err(error) => tracing::error!(%error, "cannot serialize a socket event"),
        }
    }
}
