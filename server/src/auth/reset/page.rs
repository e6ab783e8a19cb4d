//! The web page that the emailed link opens. It works without the app and without JavaScript.

use axum::Form;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{Html, IntoResponse, Response};
use maud::{DOCTYPE, Markup, PreEscaped, html};
use serde::Deserialize;

use super::page_text::{PageText, select_page_text};
use super::routes::{ConfirmPasswordResetRequest, RESET_LIMIT};
use super::{queries, reset_password};
use crate::auth::password::PASSWORD_LENGTH;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Query;
use crate::rate_limit::ClientAddress;
use crate::state::AppState;

pub const PAGE_PATH: &str = "/reset-password";
const APP_URL: &str = "ciranda://";
const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

#[derive(Deserialize)]
pub struct PageParameters {
    #[serde(default)]
    token: String,
}

/// Leaves the token valid, because mail scanners open links before the user does.
pub async fn get_reset_page(
    State(state): State<AppState>,
    headers: HeaderMap,
    Query(PageParameters { token }): Query<PageParameters>,
) -> ApiResult<Response> {
    let text = select_page_text(&headers);

    if !queries::is_reset_token_valid(&state.db, &token, state.now()).await? {
        return Ok(render_expired_page(text));
    }

    Ok(render_page(
        StatusCode::OK,
        text,
        render_form(text, &token, None),
    ))
}

pub async fn submit_reset_page(
    State(state): State<AppState>,
    address: ClientAddress,
    headers: HeaderMap,
    Form(form): Form<ConfirmPasswordResetRequest>,
) -> Response {
    let text = select_page_text(&headers);
    let submit_form = async {
        state.rate_limiter.check(RESET_LIMIT, address)?;
        reset_password(&state, &form.token, &form.password).await
    };

    let Err(ApiError { code, .. }) = submit_form.await else {
        return render_page(
            StatusCode::OK,
            text,
            render_notice(text, text.done_heading, text.done_body),
        );
    };

    let error_text = match code {
        ErrorCode::ResetLinkExpired => return render_expired_page(text),
        ErrorCode::InvalidField => text.password_error,
        _ => text.retry_error,
    };

    render_page(
        code.get_status(),
        text,
        render_form(text, &form.token, Some(error_text)),
    )
}

fn render_expired_page(text: &PageText) -> Response {
    render_page(
        StatusCode::GONE,
        text,
        render_notice(text, text.expired_heading, text.expired_body),
    )
}

fn render_form(text: &PageText, token: &str, error_text: Option<&str>) -> Markup {
    html! {
        h1 { (text.form_heading) }
        p { (text.form_body) }
        form method="post" action=(PAGE_PATH) {
            input type="hidden" name="token" value=(token);
            label for="password" { (text.password_label) }
            input #password type="password" name="password" autocomplete="new-password" required
                minlength=(PASSWORD_LENGTH.start()) aria-describedby="hint"
                aria-invalid=(error_text.is_some());
            @if let Some(error_text) = error_text {
                small #hint role="alert" { (error_text) }
            } @else {
                small #hint { (text.password_hint) }
            }
            button { (text.submit_label) }
        }
        a href={ (APP_URL) "reset-password?token=" (token) } { (text.continue_in_app_label) }
    }
}

fn render_notice(text: &PageText, heading: &str, body: &str) -> Markup {
    html! {
        h1 { (heading) }
        p { (body) }
        a href=(APP_URL) { (text.open_app_label) }
    }
}

fn render_page(status: StatusCode, text: &PageText, content: Markup) -> Response {
    let page = html! {
        (DOCTYPE)
        html lang=(text.language_tag) {
            head {
                meta charset="utf-8";
                meta name="viewport" content="width=device-width, initial-scale=1";
                title { (text.form_heading) " · Ciranda" }
                style { (PreEscaped(include_str!("page.css"))) }
            }
            body {
                header { "ciranda" }
                main { (content) }
            }
        }
    };
    let headers = [
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        // The page's URL holds the token.
        (header::REFERRER_POLICY, "no-referrer"),
    ];

    (status, headers, Html(page.into_string())).into_response()
}
