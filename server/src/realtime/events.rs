use std::sync::Arc;

use futures_util::FutureExt;
use futures_util::future::BoxFuture;
use serde::Serialize;
use serde::de::DeserializeOwned;
use socketioxide::extract::{AckSender, SocketRef, TryData};
use tokio::sync::{Semaphore, SemaphorePermit};

use super::broadcast::handle_send_result;
use crate::auth::{AuthenticatedDevice, DEVICE_REQUEST_LIMIT};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// socketioxide runs a socket's handlers concurrently and sets no bound itself.
const MAX_IN_FLIGHT_EVENTS: usize = 128;

/// Serializes as `{ "data": ... }` or `{ "error": ... }`.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
enum Ack<T> {
    Data(T),
    Error(ApiError),
}

/// What the handlers of one socket share.
struct SocketContext {
    state: AppState,
    device: AuthenticatedDevice,
    in_flight_events: Semaphore,
}

type AttachHandler = Box<dyn Fn(&SocketRef, Arc<SocketContext>) + Send + Sync>;

type ConnectionListener = Box<
    dyn Fn(AppState, AuthenticatedDevice) -> BoxFuture<'static, anyhow::Result<()>> + Send + Sync,
>;

/// The handlers of the events that clients send, and of their connections.
#[derive(Default)]
pub struct EventRegistry {
    handlers: Vec<AttachHandler>,
    connection_listeners: Vec<ConnectionListener>,
}

impl EventRegistry {
    /// Registers `handler` for the event `name`. Its result, or the reason why it did not run,
    /// is sent as the acknowledgement.
    pub fn on<Handler, HandlerFuture, Payload, Output>(
        &mut self,
        name: &'static str,
        handler: Handler,
    ) where
        Handler: Fn(AppState, AuthenticatedDevice, Payload) -> HandlerFuture
            + Copy
            + Send
            + Sync
            + 'static,
        HandlerFuture: Future<Output = ApiResult<Output>> + Send,
        Payload: DeserializeOwned + Send + Sync + 'static,
        Output: Serialize,
    {
        self.handlers.push(Box::new(move |socket, context| {
            socket.on(
                name,
                async move |socket: SocketRef, TryData::<Payload>(payload), ack: AckSender| {
                    let handle_event = async {
                        let _permit = context.admit_event()?;
                        let payload = payload.map_err(|error| {
                            ApiError::new(ErrorCode::InvalidRequest, error.to_string())
                        })?;

                        handler(context.state.clone(), context.device, payload).await
                    };

                    send_ack(
                        &socket,
                        ack,
                        context.state.tasks.track_future(handle_event).await,
                    );
                },
            );
        }));
    }

    /// Runs `listener` in the background after a socket of a device opens or closes. The device
    /// may have other sockets: `Realtime::list_connected_devices` gives its current state.
    pub fn on_connection_change<F>(&mut self, listener: fn(AppState, AuthenticatedDevice) -> F)
    where
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        self.connection_listeners
            .push(Box::new(move |state, device| {
                listener(state, device).boxed()
            }));
    }

    pub(super) fn notify_connection_change(&self, state: &AppState, device: AuthenticatedDevice) {
        for listener in &self.connection_listeners {
            state.spawn_task(listener(state.clone(), device));
        }
    }

    /// Adds every handler to a socket that has just connected.
    pub(super) fn attach(&self, socket: &SocketRef, state: AppState, device: AuthenticatedDevice) {
        let context = Arc::new(SocketContext {
            state,
            device,
            in_flight_events: Semaphore::new(MAX_IN_FLIGHT_EVENTS),
        });

        for attach_handler in &self.handlers {
            attach_handler(socket, context.clone());
        }

        socket.on_fallback(async |socket: SocketRef, ack: AckSender| {
            send_ack::<()>(&socket, ack, Err(ApiError::not_found("event")));
        });
    }
}

impl SocketContext {
    fn admit_event(&self) -> ApiResult<SemaphorePermit<'_>> {
        self.state
            .rate_limiter
            .check(DEVICE_REQUEST_LIMIT, self.device.device_id)?;

        self.in_flight_events.try_acquire().map_err(|_| {
            let message = format!("more than {MAX_IN_FLIGHT_EVENTS} events in flight");
            ApiError::new(ErrorCode::RateLimited, message)
        })
    }
}

fn send_ack<T: Serialize>(socket: &SocketRef, ack: AckSender, result: ApiResult<T>) {
    handle_send_result(socket, ack.send(&result.map_or_else(Ack::Error, Ack::Data)));
}
