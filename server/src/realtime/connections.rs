use std::collections::HashMap;
use std::collections::hash_map::Entry;
use std::sync::{PoisonError, RwLock};

use serde::{Deserialize, Serialize};
use socketioxide::extract::SocketRef;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;

/// A device can have several: browser tabs, or a dead connection that has not timed out yet.
const MAX_SOCKETS_PER_DEVICE: usize = 8;

#[derive(Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Recipient {
    User(Uuid),
    Device(Uuid),
}

/// The open sockets of this node, by user and by device.
///
/// Socket.IO rooms are not used because a room broadcast does not report which socket's buffer
/// was full.
#[derive(Default)]
pub struct Connections {
    sockets: RwLock<HashMap<Recipient, Vec<SocketRef>>>,
}

impl Connections {
    /// Adds `socket`, and closes the device's oldest ones above the limit.
    pub fn add(&self, device: AuthenticatedDevice, socket: &SocketRef) {
        let mut sockets = self.sockets.write().unwrap_or_else(PoisonError::into_inner);
        for recipient in list_recipients(device) {
            sockets.entry(recipient).or_default().push(socket.clone());
        }
        // Closing a socket calls `remove`, which takes the lock.
        drop(sockets);

        let device_sockets = self.list_sockets([Recipient::Device(device.device_id)]);
        for socket in device_sockets.iter().rev().skip(MAX_SOCKETS_PER_DEVICE) {
            socket.close_connection();
        }
    }

    pub fn remove(&self, device: AuthenticatedDevice, socket: &SocketRef) {
        let mut sockets = self.sockets.write().unwrap_or_else(PoisonError::into_inner);

        for recipient in list_recipients(device) {
            if let Entry::Occupied(mut entry) = sockets.entry(recipient) {
                entry.get_mut().retain(|other| other.id != socket.id);

                if entry.get().is_empty() {
                    entry.remove();
                }
            }
        }
    }

    pub fn contains(&self, recipient: Recipient) -> bool {
        let sockets = self.sockets.read().unwrap_or_else(PoisonError::into_inner);

        sockets.contains_key(&recipient)
    }

    pub fn list_sockets(&self, recipients: impl IntoIterator<Item = Recipient>) -> Vec<SocketRef> {
        let sockets = self.sockets.read().unwrap_or_else(PoisonError::into_inner);

        recipients
            .into_iter()
            .filter_map(|recipient| sockets.get(&recipient))
            .flatten()
            .cloned()
            .collect()
    }
}

fn list_recipients(device: AuthenticatedDevice) -> [Recipient; 2] {
    [
        Recipient::User(device.user_id),
        Recipient::Device(device.device_id),
    ]
}
