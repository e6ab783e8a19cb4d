use serde_json::{Value, json};

use super::{create_split, create_split_request, get_split, list_direct_cards};
use crate::support::money::*;
use crate::support::*;

const PATH: &str = "/split-bills";

async fn start_with_users<const COUNT: usize>() -> (TestApp, [TestUser; COUNT]) {
    let app = TestApp::start().await;
    let mut users = Vec::new();
    for index in 0..COUNT {
        users.push(app.create_test_user(&format!("user{index}")).await);
    }

    (app, users.try_into().ok().unwrap())
}

fn create_custom_request(
    creator: &TestUser,
    participant: &TestUser,
    amounts_cents: [i64; 2],
) -> Value {
    let mut request = create_split_request(10_000, &[participant]);
    request["customShares"] = json!([
        { "userId": creator.id, "amountCents": amounts_cents[0] },
        { "userId": participant.id, "amountCents": amounts_cents[1] },
    ]);

    request
}

#[tokio::test]
async fn gives_the_creator_the_remainder_of_100_among_7() {
    let (_app, users) = start_with_users::<7>().await;
    let participants: Vec<&TestUser> = users[1..].iter().collect();

    let bill = create_split(&users[0], 10_000, &participants).await;

    assert_eq!(
        pluck(&bill["shares"], "/amountCents"),
        [1_432, 1_428, 1_428, 1_428, 1_428, 1_428, 1_428]
    );
    assert_eq!(bill["shares"][0]["user"]["username"], "user0");
    assert_eq!(bill["paidCents"], 1_432);
}

#[tokio::test]
async fn rejects_a_total_below_one_cent_per_person() {
    let (_app, [ana, bruno, carla]) = start_with_users().await;

    let response = ana
        .client
        .post(PATH, create_split_request(2, &[&bruno, &carla]))
        .await;

    response.assert_invalid_field("totalCents");
}

#[tokio::test]
async fn reports_the_difference_of_custom_shares() {
    let (_app, [ana, bruno]) = start_with_users().await;

    let response = ana
        .client
        .post(PATH, create_custom_request(&ana, &bruno, [6_000, 3_950]))
        .await;

    response.assert_error(422, "split_shares_mismatch");
    assert_eq!(response.body["details"]["differenceCents"], 50);
}

#[tokio::test]
async fn accepts_a_creator_share_of_zero() {
    let (_app, [ana, bruno]) = start_with_users().await;

    let bill = ana
        .client
        .post(PATH, create_custom_request(&ana, &bruno, [0, 10_000]))
        .await;

    assert_eq!(
        pluck(&bill.expect_success()["shares"], "/amountCents"),
        [0, 10_000]
    );
}

#[tokio::test]
async fn rejects_custom_shares_outside_the_range() {
    let (_app, [ana, bruno]) = start_with_users().await;

    for amounts_cents in [[10_000, 0], [-1, 10_001], [i64::MAX, i64::MAX]] {
        let request = create_custom_request(&ana, &bruno, amounts_cents);

        ana.client
            .post(PATH, request)
            .await
            .assert_invalid_field("customShares");
    }
}

#[tokio::test]
async fn rejects_missing_or_repeated_participants() {
    let (_app, [ana, bruno]) = start_with_users().await;

    for participants in [vec![], vec![&ana], vec![&bruno, &bruno]] {
        let request = create_split_request(1_000, &participants);

        ana.client
            .post(PATH, request)
            .await
            .assert_invalid_field("participantIds");
    }
}

#[tokio::test]
async fn rejects_a_participant_who_blocked_the_creator() {
    let (_app, [ana, bruno]) = start_with_users().await;
    block_user(&bruno, &ana).await;

    let response = ana
        .client
        .post(PATH, create_split_request(1_000, &[&bruno]))
        .await;

    response.assert_error(403, "user_unavailable");
}

#[tokio::test]
async fn puts_one_card_in_each_direct_chat_for_a_repeated_request() {
    let (_app, [ana, bruno, carla]) = start_with_users().await;
    let request = create_split_request(900, &[&bruno, &carla]);

    ana.client
        .post(PATH, request.clone())
        .await
        .expect_success();
    let bill = ana.client.post(PATH, request).await.expect_success();

    let expected_cards = [json!({ "type": "split", "id": bill["id"] })];
    assert_eq!(list_direct_cards(&bruno, &ana).await, expected_cards);
    assert_eq!(list_direct_cards(&carla, &ana).await, expected_cards);
}

#[tokio::test]
async fn rejects_a_used_id_with_another_total() {
    let (_app, [ana, bruno]) = start_with_users().await;
    let mut request = create_split_request(900, &[&bruno]);
    ana.client
        .post(PATH, request.clone())
        .await
        .expect_success();

    request["totalCents"] = json!(901);

    ana.client
        .post(PATH, request)
        .await
        .assert_error(409, "idempotency_conflict");
}

#[tokio::test]
async fn shows_a_group_split_to_the_members_who_got_its_card() {
    let (app, [ana, bruno, carla, diego]) = start_with_users().await;
    let group = app.create_test_group(&ana, &[&bruno, &carla]).await;
    let mut request = create_split_request(900, &[&bruno]);
    request["conversationId"] = json!(group.id);

    let bill = ana.client.post(PATH, request).await.expect_success();
    group.add_member(&ana, &diego).await;

    assert!(list_direct_cards(&bruno, &ana).await.is_empty());
    assert_eq!(get_split(&carla, &bill).await.status, 200);
    get_split(&diego, &bill)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn rejects_a_group_split_with_an_outsider() {
    let (app, [ana, bruno, carla, diego]) = start_with_users().await;
    let group = app.create_test_group(&ana, &[&bruno, &carla]).await;
    let mut request = create_split_request(900, &[&diego]);
    request["conversationId"] = json!(group.id);

    ana.client
        .post(PATH, request)
        .await
        .assert_invalid_field("participantIds");
}

#[tokio::test]
async fn lists_the_bills_of_a_participant_newest_first() {
    let (_app, [ana, bruno, carla]) = start_with_users().await;
    let older = create_split(&ana, 900, &[&bruno]).await;
    create_split(&ana, 900, &[&carla]).await;
    let newer = create_split(&bruno, 900, &[&carla]).await;

    let bills = list_all_pages(&bruno, "/split-bills?limit=1").await;

    assert_eq!(pluck(&bills, "/id"), [get_id(&newer), get_id(&older)]);
}
