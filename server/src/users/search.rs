//! Finds users by name, and by the phone numbers in the caller's contacts.

use std::collections::HashMap;
use std::ops::RangeInclusive;

use anyhow::Context;
use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::phone_numbers::complete_contact_number;
use super::{UserSummary, queries};
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::validation::{check_item_count, parse_single_line};

const QUERY_LENGTH: RangeInclusive<usize> = 1..=100;
const MAX_RESULT_COUNT: i64 = 20;
const PHONE_COUNT: RangeInclusive<usize> = 0..=500;
const SEARCH_LIMIT: RateLimit = RateLimit::per_minute("user_search", 120);
/// Enough for a large address book, and too little to enumerate phone numbers.
const LOOKUP_LIMIT: RateLimit = RateLimit::per_hour("phone_lookup", 20);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_users))
        .routes(routes!(look_up_phones))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchParameters {
    /// 1 to 100 characters. Case, accents and a leading `@` are ignored.
    query: String,
}

/// Returns up to 20 other users whose username, or a word of whose name, starts with the query.
#[utoipa::path(get, path = "/users/search", tag = "users", params(SearchParameters),
    responses((status = 200, body = [UserSummary])))]
async fn search_users(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Query(parameters): Query<SearchParameters>,
) -> ApiResult<Json<Vec<UserSummary>>> {
    state.rate_limiter.check(SEARCH_LIMIT, caller.user_id)?;
    let query = parse_single_line("query", &parameters.query, QUERY_LENGTH)?;
    let prefix = query.trim_start_matches(['@', ' ']);

    if prefix.is_empty() {
        return Ok(Json(Vec::new()));
    }

    Ok(Json(
        list_users_by_prefix(&state.db, caller.user_id, prefix).await?,
    ))
}

#[derive(Deserialize, ToSchema)]
struct PhoneLookupRequest {
    /// At most 500 numbers, as saved in the contacts. One that cannot be read matches nobody.
    phones: Vec<String>,
}

#[derive(Serialize, ToSchema)]
struct PhoneMatch {
    /// Exactly as it was sent.
    phone: String,
    user: UserSummary,
}

/// Returns the other users who have these phone numbers. The numbers are not stored or logged.
#[utoipa::path(post, path = "/users/lookup", tag = "users",
    responses((status = 200, body = [PhoneMatch])))]
async fn look_up_phones(
    State(state): State<AppState>,
    caller: AuthenticatedDevice,
    Json(request): Json<PhoneLookupRequest>,
) -> ApiResult<Json<Vec<PhoneMatch>>> {
    check_item_count("phones", request.phones.len(), PHONE_COUNT)?;
    state.rate_limiter.check(LOOKUP_LIMIT, caller.user_id)?;

    let own_phone = queries::get_account(&state.db, caller.user_id).await?.phone;
    let contacts =
        tokio::task::spawn_blocking(move || complete_contacts(request.phones, &own_phone))
            .await
            .context("cannot parse the phone numbers")?;
    let users = list_users_by_phone(&state.db, caller.user_id, &contacts).await?;

    let matches = contacts.into_iter().filter_map(|contact| {
        Some(PhoneMatch {
            user: users.get(&contact.e164_number)?.clone(),
            phone: contact.saved_number,
        })
    });

    Ok(Json(matches.collect()))
}

struct Contact {
    saved_number: String,
    e164_number: String,
}

fn complete_contacts(saved_numbers: Vec<String>, own_phone: &str) -> Vec<Contact> {
    let contacts = saved_numbers.into_iter().filter_map(|saved_number| {
        Some(Contact {
            e164_number: complete_contact_number(&saved_number, own_phone)?,
            saved_number,
        })
    });

    contacts.collect()
}

async fn list_users_by_prefix(
    db: &PgPool,
    caller_id: Uuid,
    prefix: &str,
) -> sqlx::Result<Vec<UserSummary>> {
    sqlx::query_scalar!(
        r#"SELECT to_user_summary(users) AS "user!: UserSummary"
           FROM users
           WHERE search_text LIKE '% ' || escape_like(fold_text($2)) || '%' AND id <> $1
             AND is_active
           ORDER BY username = fold_text($2) DESC, starts_with(username, fold_text($2)) DESC,
                    display_name COLLATE "und-x-icu", id
           LIMIT $3"#,
        caller_id,
        prefix,
        MAX_RESULT_COUNT,
    )
    .fetch_all(db)
    .await
}

async fn list_users_by_phone(
    db: &PgPool,
    caller_id: Uuid,
    contacts: &[Contact],
) -> sqlx::Result<HashMap<String, UserSummary>> {
    let phones: Vec<String> = contacts
        .iter()
        .map(|contact| contact.e164_number.clone())
        .collect();

    let rows = sqlx::query!(
        r#"SELECT phone, to_user_summary(users) AS "user!: UserSummary"
           FROM users
           WHERE phone = ANY($2) AND id <> $1 AND is_active
             AND (phone_visibility = 'everyone'
                  OR (phone_visibility = 'friends' AND are_friends(id, $1)))"#,
        caller_id,
        &phones,
    )
    .fetch_all(db)
    .await?;

    Ok(rows.into_iter().map(|row| (row.phone, row.user)).collect())
}
