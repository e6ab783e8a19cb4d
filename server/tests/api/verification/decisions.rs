use super::*;

#[tokio::test]
async fn approval_raises_the_wallet_limit() {
    let scenario = Scenario::start().await;

    scenario.approve().await;

    let wallet = scenario.ana.client.get("/wallet").await.expect_success();
    assert_eq!(wallet["dailyLimitCents"], 2_000_000);
}

#[tokio::test]
async fn approval_sends_the_badge_to_chat_partners_and_not_to_strangers() {
    let scenario = Scenario::start().await;
    let app = &scenario.app;
    let bruno = app.create_test_user("bruno").await;
    let non_friend = app.create_test_user("carla").await;
    app.open_direct_conversation(&scenario.ana, &bruno).await;
    let mut bruno_socket = app.connect_socket(&bruno).await;
    let mut stranger_socket = app.connect_socket(&non_friend).await;

    scenario.approve().await;

    let event = bruno_socket.wait_for_event("user:changed").await;
    assert_eq!(event["user"]["isVerified"], true);
    assert!(
        stranger_socket
            .drain_events("user:changed")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn rejection_gives_the_reason_and_the_time_of_the_next_attempt() {
    let scenario = Scenario::start().await;

    scenario.reject().await;

    let verification = scenario.get_verification().await;
    assert_eq!(verification["status"], "rejected");
    assert_eq!(verification["reason"], "The ID is blurry.");
    let allowed_at = verification["resubmissionAllowedAt"].as_str().unwrap();
    assert!(allowed_at.starts_with("2030-01-16T15:00:00"));
}

#[tokio::test]
async fn pushes_a_rejection_without_its_reason() {
    let scenario = Scenario::start().await;

    scenario.reject().await;
    scenario.app.run_pending_jobs().await;

    let pushes = scenario.app.inbox.list_pushes();
    assert_eq!(pushes.len(), 1);
    assert_eq!(pushes[0].notification.body, "Tap to see why.");
}

#[tokio::test]
async fn rejection_requires_a_reason() {
    let scenario = Scenario::start().await;
    let decision = json!({ "decision": "reject", "reason": "  " });

    let response = scenario.decide(&scenario.rita, decision).await;

    response.assert_invalid_field("reason");
}

#[tokio::test(flavor = "multi_thread")]
async fn only_one_of_two_concurrent_decisions_counts() {
    let scenario = Scenario::start().await;
    let rui = scenario.app.create_test_reviewer("rui").await;

    let (approval, rejection) = tokio::join!(
        scenario.decide(&scenario.rita, json!({ "decision": "approve" })),
        scenario.decide(&rui, json!({ "decision": "reject", "reason": "Expired" })),
    );

    let mut statuses = [approval.status, rejection.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [204, 409]);
    let history = rui.client.get("/review/history").await.expect_success();
    assert_eq!(history["items"].as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn a_reviewer_cannot_decide_their_own_request() {
    let scenario = Scenario::start().await;
    let ana = scenario.app.promote_to_reviewer(scenario.ana.clone()).await;

    let response = scenario
        .decide(&ana, json!({ "decision": "approve" }))
        .await;

    response.assert_error(403, "own_review_item");
    assert_eq!(list_queue(&ana).await, json!([]));
}

#[tokio::test]
async fn pages_through_the_queue_oldest_first() {
    let Scenario { app, rita, .. } = Scenario::start().await;
    let bruno = app.create_test_user("bruno").await;
    submit_verification(&bruno).await.expect_success();

    let first_page = rita
        .client
        .get("/review/verifications?limit=1")
        .await
        .expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = rita
        .client
        .get(&format!("/review/verifications?cursor={cursor}"))
        .await
        .expect_success();

    assert_eq!(pluck(&first_page["items"], "/user/username"), ["ana"]);
    assert_eq!(pluck(&second_page["items"], "/user/username"), ["bruno"]);
}

#[tokio::test]
async fn counts_only_pending_requests() {
    let scenario = Scenario::start().await;
    let bruno = scenario.app.create_test_user("bruno").await;
    submit_verification(&bruno).await.expect_success();
    scenario.approve().await;

    let summary = scenario.rita.client.get("/review/summary").await;

    assert_eq!(summary.expect_success()["verificationCount"], 1);
}
