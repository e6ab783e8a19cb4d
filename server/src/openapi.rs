//! The OpenAPI document, from which the app's types are generated.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi as Document, Ref, ResponseBuilder};

use crate::app::create_api_router;

/// `schemas` lists what no route references: the error body, and socket payloads.
#[derive(OpenApi)]
#[openapi(
    info(
        title = "Ciranda API",
        description = "The schemas include the payloads of Socket.IO events. \
            Every acknowledgement is either `{ data }` or `{ error: ErrorBody }`."
    ),
    security(("bearer" = [])),
    components(schemas(
        crate::error::ApiError,
        crate::devices::DevicesChanged,
        crate::users::UserChanged,
        crate::verification::VerificationChanged,
        crate::verification::VerificationDocument,
        crate::friends::FriendsChanged,
        crate::media::MediaPurpose,
        crate::moments::MomentsChanged,
        crate::moments::MomentCreated,
        crate::moments::MomentReactionsChanged,
        crate::moments::MomentActivityChanged,
        crate::conversations::ConversationChanged,
        crate::conversations::TypingRequest,
        crate::conversations::UserTyping,
        crate::messages::SendMessageRequest,
        crate::messages::SendMessageAck,
        crate::messages::UpdateMarkerRequest,
        crate::messages::MessageStatusChanged,
        crate::messages::ConversationRead,
        crate::wallet::WalletChanged,
        crate::wallet::SplitBillChanged,
        crate::stores::StoreChanged,
        crate::stores::OrderChanged,
    ))
)]
struct BaseDocument;

/// Describes every route and socket payload.
pub fn create_document() -> Document {
    let mut document = BaseDocument::openapi().merge_from(create_api_router().into_openapi());
    // utoipa copies the license from Cargo.toml even when that is empty.
    document.info.license = None;

    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", bearer_scheme);
    add_error_responses(&mut document);

    document
}

fn add_error_responses(document: &mut Document) {
    let response = ResponseBuilder::new()
        .description("Error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];

        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), response.clone().into());
        }
    }
}
