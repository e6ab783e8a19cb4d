use ciranda_server::media::delete_unused_media;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn a_recipient_downloads_the_attachment_only_after_it_is_sent() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let (payload, url) = build_attachment(&conversation, &ana).await;
    bruno.client.get(&url).await.assert_error(404, "not_found");

    conversation.send(&ana, &payload).await;

    assert_eq!(bruno.client.get(&url).await.bytes, b"ciphertext".as_slice());
}

#[tokio::test]
async fn a_new_member_cannot_download_an_earlier_attachment() {
    let (app, group, [ana, _, _]) = start_group().await;
    let (payload, url) = build_attachment(&group, &ana).await;
    group.send(&ana, &payload).await;
    let diego = app.create_test_user("diego").await;

    group.add_member(&ana, &diego).await.expect_success();

    diego.client.get(&url).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn deleting_the_message_deletes_its_media() {
    let (app, conversation, [ana, bruno]) = start_direct().await;
    let (payload, url) = build_attachment(&conversation, &ana).await;
    let message_id = conversation.send(&ana, &payload).await;

    conversation
        .delete_message(&ana, message_id)
        .await
        .expect_success();

    bruno.client.get(&url).await.assert_error(404, "not_found");
    delete_unused_media(app.state.clone()).await.unwrap();
    let media_count: i64 = sqlx::query_scalar("SELECT count(*) FROM media")
        .fetch_one(&app.state.db)
        .await
        .unwrap();
    assert_eq!(media_count, 0);
}

#[tokio::test]
async fn refuses_another_users_upload() {
    let (_app, conversation, [ana, bruno]) = start_direct().await;
    let (payload, _) = build_attachment(&conversation, &ana).await;

    assert_refused(
        &conversation.try_send(&bruno, &payload).await,
        "media_unavailable",
    );
}

#[tokio::test]
async fn refuses_an_upload_with_another_purpose() {
    let (_app, conversation, [ana, _]) = start_direct().await;
    let (mut payload, _) = build_attachment(&conversation, &ana).await;
    payload["mediaRefs"] = json!([upload_photo(&ana, "profile_photo").await]);

    assert_refused(
        &conversation.try_send(&ana, &payload).await,
        "media_unavailable",
    );
}

#[tokio::test]
async fn refuses_an_upload_that_another_message_has() {
    let (_app, conversation, [ana, _]) = start_direct().await;
    let (mut payload, _) = build_attachment(&conversation, &ana).await;
    conversation.send(&ana, &payload).await;

    payload["id"] = json!(Uuid::new_v4());

    assert_refused(
        &conversation.try_send(&ana, &payload).await,
        "media_unavailable",
    );
}

#[tokio::test]
async fn a_refused_send_attaches_none_of_its_uploads() {
    let (_app, conversation, [ana, _]) = start_direct().await;
    let (valid_payload, _) = build_attachment(&conversation, &ana).await;
    let mut payload = valid_payload.clone();
    payload["mediaRefs"] = json!([valid_payload["mediaRefs"][0], Uuid::new_v4()]);

    assert_refused(
        &conversation.try_send(&ana, &payload).await,
        "media_unavailable",
    );

    conversation.send(&ana, &valid_payload).await;
}

#[tokio::test]
async fn only_current_members_see_the_group_photo() {
    let (_app, group, [ana, bruno, carla]) = start_group().await;
    let body = json!({ "photoRef": upload_photo(&ana, "group_photo").await });
    let updated = ana
        .client
        .patch(&group.get_path(""), body)
        .await
        .expect_success();
    let url = updated["photoUrl"].as_str().unwrap();

    group.remove_member(&ana, &carla).await.expect_success();

    assert_eq!(bruno.client.get(url).await.bytes, PHOTO_JPEG);
    carla.client.get(url).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn removing_the_group_photo_discards_the_file() {
    let (_app, group, [ana, _, _]) = start_group().await;
    let photo_ref = upload_photo(&ana, "group_photo").await;
    let path = group.get_path("");
    ana.client
        .patch(&path, json!({ "photoRef": photo_ref }))
        .await
        .expect_success();

    let updated = ana
        .client
        .patch(&path, json!({ "photoRef": null }))
        .await
        .expect_success();

    assert_eq!(updated["photoUrl"], json!(null));
    ana.client
        .get(&format!("/media/{photo_ref}"))
        .await
        .assert_error(404, "not_found");
}
