use serde_json::json;
use uuid::Uuid;

use super::{get_relationship, send_request, start_with_strangers};
use crate::support::*;

#[tokio::test]
async fn lists_request_for_both_users() {
    let (_app, ana, bruno) = start_with_strangers().await;

    let profile = send_request(&ana, &bruno).await.expect_success();

    let outgoing = list_all_pages(&ana, "/friend-requests?direction=outgoing").await;
    let incoming = list_all_pages(&bruno, "/friend-requests?direction=incoming").await;
    assert_eq!(profile["relationship"], "request_sent");
    assert_eq!(pluck(&outgoing, "/user/username"), ["bruno"]);
    assert_eq!(pluck(&incoming, "/user/username"), ["ana"]);
}

#[tokio::test]
async fn counts_repeated_request_once() {
    let (_app, ana, bruno) = start_with_strangers().await;

    send_request(&ana, &bruno).await.expect_success();
    send_request(&ana, &bruno).await.expect_success();

    let summary = bruno.client.get("/friends/summary").await.expect_success();
    assert_eq!(summary["incomingRequestCount"], 1);
}

#[tokio::test]
async fn accepting_makes_both_users_friends() {
    let (_app, ana, bruno) = start_with_strangers().await;

    make_friends(&ana, &bruno).await;

    assert_eq!(get_relationship(&ana, &bruno).await, "friend");
    assert_eq!(
        bruno.client.get("/friends/summary").await.expect_success(),
        json!({ "friendCount": 1, "closeFriendCount": 0, "incomingRequestCount": 0 })
    );
}

#[tokio::test]
async fn concurrent_crossing_requests_make_one_friendship() {
    let (_app, ana, bruno) = start_with_strangers().await;

    let responses = tokio::join!(send_request(&ana, &bruno), send_request(&bruno, &ana));

    assert_eq!((responses.0.status, responses.1.status), (200, 200));
    assert_eq!(get_relationship(&ana, &bruno).await, "friend");
}

#[tokio::test]
async fn requester_cannot_accept_own_request() {
    let (_app, ana, bruno) = start_with_strangers().await;
    send_request(&ana, &bruno).await.expect_success();

    let response = ana
        .client
        .post(&format!("/friend-requests/{}/accept", bruno.id), json!({}))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn declining_deletes_request() {
    let (_app, ana, bruno) = start_with_strangers().await;
    send_request(&ana, &bruno).await.expect_success();

    bruno
        .client
        .delete(&format!("/friend-requests/{}", ana.id))
        .await
        .expect_success();

    assert_eq!(get_relationship(&ana, &bruno).await, "none");
}

#[tokio::test]
async fn rejects_request_to_self() {
    let (_app, ana, _) = start_with_strangers().await;

    send_request(&ana, &ana)
        .await
        .assert_invalid_field("userId");
}

#[tokio::test]
async fn rejects_request_to_unknown_user() {
    let (_app, ana, _) = start_with_strangers().await;

    let response = ana
        .client
        .put(&format!("/friend-requests/{}", Uuid::new_v4()), json!({}))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn rejects_friendship_above_limit() {
    let (app, ana, bruno) = start_with_strangers().await;
    sqlx::query(
        "WITH friends AS (
             INSERT INTO users (id, username, display_name, phone, email, password_hash, locale, created_at)
             SELECT gen_random_uuid(), 'user' || n, n, n, n, '', 'en', now() FROM generate_series(1, 5000) n
             RETURNING id
         )
         INSERT INTO friendships (user_id, friend_id, created_at) SELECT $1, id, now() FROM friends",
    )
    .bind(ana.id)
    .execute(&app.state.db)
    .await
    .unwrap();
    send_request(&ana, &bruno).await.expect_success();

    let response = bruno
        .client
        .post(&format!("/friend-requests/{}/accept", ana.id), json!({}))
        .await;

    response.assert_error(409, "friend_limit_reached");
}

#[tokio::test]
async fn emits_event_to_addressee() {
    let (app, ana, bruno) = start_with_strangers().await;
    let mut socket = app.connect_socket(&bruno).await;

    send_request(&ana, &bruno).await.expect_success();

    assert_eq!(socket.drain_events("friends:changed").await, [json!({})]);
}

#[tokio::test]
async fn pushes_request_to_addressee() {
    let (app, ana, bruno) = start_with_strangers().await;
    send_request(&ana, &bruno).await.expect_success();

    app.run_pending_jobs().await;

    let pushes = json!(app.inbox.list_pushes());
    assert_eq!(pluck(&pushes, "/token"), [bruno.push_token]);
    assert_eq!(
        pushes[0]["data"],
        json!({ "type": "friend_request", "userId": ana.id })
    );
}

#[tokio::test]
async fn sends_no_push_for_cancelled_request() {
    let (app, ana, bruno) = start_with_strangers().await;
    send_request(&ana, &bruno).await.expect_success();
    ana.client
        .delete(&format!("/friend-requests/{}", bruno.id))
        .await
        .expect_success();

    app.run_pending_jobs().await;

    assert!(app.inbox.list_pushes().is_empty());
}

#[tokio::test]
async fn lists_relationship_of_each_requested_user() {
    let (app, ana, bruno) = start_with_strangers().await;
    let carla = app.create_test_user("carla").await;
    send_request(&ana, &bruno).await.expect_success();

    let request = json!({ "userIds": [bruno.id, carla.id, Uuid::nil()] });
    let profiles = ana
        .client
        .post("/users/profiles", request)
        .await
        .expect_success();

    let mut relationships = pluck(&profiles, "/relationship");
    relationships.sort_by_key(ToString::to_string);
    assert_eq!(relationships, ["none", "request_sent"]);
}

#[tokio::test]
async fn rejects_more_than_200_profile_ids() {
    let (_app, ana, _) = start_with_strangers().await;

    let request = json!({ "userIds": vec![Uuid::nil(); 201] });
    let response = ana.client.post("/users/profiles", request).await;

    response.assert_invalid_field("userIds");
}
