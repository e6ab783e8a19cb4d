use super::{get_relationship, send_request, start_with_strangers};
use crate::support::*;

#[tokio::test]
async fn only_blocker_sees_block() {
    let (_app, ana, bruno) = start_with_strangers().await;
    make_friends(&ana, &bruno).await;

    block_user(&ana, &bruno).await;

    assert_eq!(get_relationship(&ana, &bruno).await, "blocked");
    assert_eq!(get_relationship(&bruno, &ana).await, "unavailable");
}

#[tokio::test]
async fn lists_only_own_blocks() {
    let (app, ana, bruno) = start_with_strangers().await;
    let carla = app.create_test_user("carla").await;

    block_user(&ana, &bruno).await;
    block_user(&carla, &ana).await;

    let blocks = list_all_pages(&ana, "/blocks?limit=1").await;
    assert_eq!(pluck(&blocks, "/user/username"), ["bruno"]);
}

#[tokio::test]
async fn rejects_friend_request_in_both_directions() {
    let (_app, ana, bruno) = start_with_strangers().await;

    block_user(&ana, &bruno).await;

    send_request(&ana, &bruno)
        .await
        .assert_error(403, "user_blocked");
    send_request(&bruno, &ana)
        .await
        .assert_error(403, "user_unavailable");
}

#[tokio::test]
async fn blocking_deletes_pending_request() {
    let (_app, ana, bruno) = start_with_strangers().await;
    send_request(&bruno, &ana).await.expect_success();

    block_user(&ana, &bruno).await;

    let summary = ana.client.get("/friends/summary").await.expect_success();
    assert_eq!(summary["incomingRequestCount"], 0);
}

#[tokio::test]
async fn unblocking_does_not_restore_friendship() {
    let (_app, ana, bruno) = start_with_strangers().await;
    make_friends(&ana, &bruno).await;
    block_user(&ana, &bruno).await;

    ana.client
        .delete(&format!("/blocks/{}", bruno.id))
        .await
        .expect_success();

    assert_eq!(get_relationship(&ana, &bruno).await, "none");
}

#[tokio::test]
async fn blocked_user_cannot_remove_block() {
    let (_app, ana, bruno) = start_with_strangers().await;
    block_user(&ana, &bruno).await;

    bruno
        .client
        .delete(&format!("/blocks/{}", ana.id))
        .await
        .expect_success();

    assert_eq!(get_relationship(&ana, &bruno).await, "blocked");
}

#[tokio::test]
async fn block_concurrent_with_acceptance_leaves_no_friendship() {
    let (_app, ana, bruno) = start_with_strangers().await;
    send_request(&ana, &bruno).await.expect_success();

    tokio::join!(send_request(&bruno, &ana), block_user(&ana, &bruno));

    let summary = bruno.client.get("/friends/summary").await.expect_success();
    assert_eq!(summary["friendCount"], 0);
}
