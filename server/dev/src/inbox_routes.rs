//! Shows the inbox: `/dev/inbox` for people and `/dev/inbox.json` for scripts.

use std::sync::Arc;

use axum::extract::{Query, State};
use axum::response::Html;
use axum::routing::get;
use axum::{Json, Router};
use ciranda_server::providers::{Email, PushMessage, Sms};
use maud::{DOCTYPE, Markup, PreEscaped, html};
use serde::{Deserialize, Serialize};

use crate::inbox::Inbox;

const MAX_SHOWN_COUNT: usize = 30;

pub fn create_router(inbox: Arc<Inbox>) -> Router {
    Router::new()
        .route("/dev/inbox", get(get_inbox_page))
        .route("/dev/inbox.json", get(get_inbox_json))
        .with_state(inbox)
}

#[derive(Deserialize)]
struct InboxFilter {
    /// A phone number, email address or push token.
    to: Option<String>,
}

#[derive(Serialize)]
struct InboxContents {
    sms: Vec<Sms>,
    emails: Vec<Email>,
    pushes: Vec<PushMessage>,
}

async fn get_inbox_json(
    State(inbox): State<Arc<Inbox>>,
    Query(filter): Query<InboxFilter>,
) -> Json<InboxContents> {
    let is_included = |recipient: &String| filter.to.as_ref().is_none_or(|to| to == recipient);

    Json(InboxContents {
        sms: inbox
            .list_sms()
            .into_iter()
            .filter(|sms| is_included(&sms.to))
            .collect(),
        emails: inbox
            .list_emails()
            .into_iter()
            .filter(|email| is_included(&email.to))
            .collect(),
        pushes: inbox
            .list_pushes()
            .into_iter()
            .filter(|push| is_included(&push.token))
            .collect(),
    })
}

async fn get_inbox_page(State(inbox): State<Arc<Inbox>>) -> Html<String> {
    let page = html! {
        (DOCTYPE)
        html lang="en" {
            head {
                meta charset="utf-8";
                meta name="viewport" content="width=device-width, initial-scale=1";
                meta http-equiv="refresh" content="5";
                title { "Ciranda dev inbox" }
                style { (PreEscaped(include_str!("inbox.css"))) }
            }
            body {
                h1 { "Ciranda dev inbox" }
                main {
                    (render_section("SMS", &inbox.list_sms(), |sms| render_entry(&sms.to, "", &sms.text)))
                    (render_section("Email", &inbox.list_emails(), render_email))
                    (render_section("Push", &inbox.list_pushes(), render_push))
                }
            }
        }
    };

    Html(page.into_string())
}

fn render_section<T>(heading: &str, items: &[T], render_item: fn(&T) -> Markup) -> Markup {
    html! {
        section {
            h2 { (heading) }
            @if items.is_empty() {
                p { "Nothing has been sent yet." }
            }
            @for item in items.iter().rev().take(MAX_SHOWN_COUNT) {
                (render_item(item))
            }
        }
    }
}

fn render_email(email: &Email) -> Markup {
    render_entry(&email.to, &email.subject, &email.text)
}

fn render_push(push: &PushMessage) -> Markup {
    let text = format!("{}\n{}", push.notification.body, push.notification.data);

    render_entry(&push.token, &push.notification.title, &text)
}

fn render_entry(recipient: &str, title: &str, text: &str) -> Markup {
    html! {
        article {
            small { (recipient) }
            strong { (title) }
            @for line in text.lines() {
                @if line.starts_with("http://") || line.starts_with("https://") {
                    a href=(line) { (line) }
                } @else {
                    span { (line) }
                }
            }
        }
    }
}
