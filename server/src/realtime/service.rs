use std::sync::Arc;
use std::time::Duration;

use serde::Deserialize;
use socketioxide::extract::{Extension, SocketRef, State, TryData};
use socketioxide::handler::ConnectHandler;
use socketioxide::layer::SocketIoLayer;
use socketioxide::{SocketIo, TransportType};

use super::EventRegistry;
use crate::auth::{AuthenticatedDevice, authenticate_token};

use crate::error::ErrorCode;
use crate::state::AppState;

const MAX_MESSAGE_BYTES: usize = 1024 * 1024;
const MAX_BUFFERED_PACKETS: usize = 512;
/// Allocated for every connection, idle ones included.
const READ_BUFFER_BYTES: usize = 1024;
const HANDSHAKE_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Deserialize)]
struct Credentials {
    token: String,
}

/// Creates the Socket.IO endpoint, which accepts WebSocket connections with a session token.
pub fn create_layer(state: AppState, events: EventRegistry) -> (SocketIoLayer, SocketIo) {
    let (layer, socket_io) = SocketIo::builder()
        .transports([TransportType::Websocket])
        .connect_timeout(HANDSHAKE_TIMEOUT)
        .max_buffer_size(MAX_BUFFERED_PACKETS)
        .ws_max_message_size(MAX_MESSAGE_BYTES)
        .ws_max_frame_size(MAX_MESSAGE_BYTES)
        .ws_read_buffer_size(READ_BUFFER_BYTES)
        .with_state(state)
        .with_state(Arc::new(events))
        .build_layer();
    socket_io.ns("/", handle_connect.with(authenticate_socket));

    (layer, socket_io)
}

/// The error becomes the message of the client's `connect_error`.
async fn authenticate_socket(
    socket: SocketRef,
    State(state): State<AppState>,
    TryData(credentials): TryData<Credentials>,
) -> Result<(), ErrorCode> {
    let credentials = credentials.map_err(|_| ErrorCode::Unauthorized)?;
    let device = authenticate_token(&state, &credentials.token)
        .await
        .map_err(|error| error.code)?;
    socket.extensions.insert(device);
    socket.extensions.insert(credentials);

    Ok(())
}

async fn handle_connect(
    socket: SocketRef,
    State(state): State<AppState>,
    State(events): State<Arc<EventRegistry>>,
    Extension(device): Extension<AuthenticatedDevice>,
    Extension(credentials): Extension<Credentials>,
) {
    // Everything is registered before the first `.await`, or the client's first event is lost.
    state.realtime.connections.add(device, &socket);
    events.attach(&socket, state.clone(), device);
    socket.on_disconnect(handle_disconnect);

    // A socket that closed during the handshake never reaches `handle_disconnect`.
    if !socket.connected() {
        state.realtime.connections.remove(device, &socket);
        return;
    }

    // If the session ended during the handshake, `disconnect_devices` did not find this socket.
    match authenticate_token(&state, &credentials.token).await {
        Ok(_) => events.notify_connection_change(&state, device),
        Err(_) => socket.close_connection(),
    }
}

async fn handle_disconnect(
    socket: SocketRef,
    State(state): State<AppState>,
    State(events): State<Arc<EventRegistry>>,
    Extension(device): Extension<AuthenticatedDevice>,
) {
    state.realtime.connections.remove(device, &socket);
    events.notify_connection_change(&state, device);
}
