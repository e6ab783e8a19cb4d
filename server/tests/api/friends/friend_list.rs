use serde_json::{Value, json};

use super::{get_profile, get_relationship, start_with_strangers};
use crate::support::*;

async fn start_with_friends(display_names: &[&str]) -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let ana = app.create_test_user("ana").await;
    for (index, display_name) in display_names.iter().enumerate() {
        let friend = app.create_test_user(&format!("friend{index}")).await;
        friend
            .client
            .patch("/me", json!({ "displayName": display_name }))
            .await
            .expect_success();
        make_friends(&ana, &friend).await;
    }

    (app, ana)
}

async fn list_friend_names(user: &TestUser, query_string: &str) -> Vec<Value> {
    let friends = list_all_pages(user, &format!("/friends?{query_string}")).await;

    pluck(&friends, "/user/displayName")
}

#[tokio::test]
async fn orders_friends_alphabetically_across_pages() {
    let (_app, ana) = start_with_friends(&["Zé", "Álvaro", "bia", "bia", "Caio"]).await;

    assert_eq!(
        list_friend_names(&ana, "limit=2").await,
        ["Álvaro", "bia", "bia", "Caio", "Zé"]
    );
}

#[tokio::test]
async fn search_ignores_accents_and_case() {
    let (_app, ana) = start_with_friends(&["João Pedro", "Joana"]).await;

    assert_eq!(list_friend_names(&ana, "query=JOAO").await, ["João Pedro"]);
}

#[tokio::test]
async fn search_treats_wildcards_as_text() {
    let (_app, ana) = start_with_friends(&["100% Bia", "Caio"]).await;

    assert_eq!(list_friend_names(&ana, "query=%25").await, ["100% Bia"]);
}

#[tokio::test]
async fn filters_by_close_list() {
    let (app, ana) = start_with_friends(&["Caio"]).await;
    let bruno = app.create_test_user("bruno").await;
    make_friends(&ana, &bruno).await;

    add_close_friend(&ana, &bruno).await;

    assert_eq!(list_friend_names(&ana, "closeOnly=true").await, ["bruno"]);
}

#[tokio::test]
async fn close_list_is_one_directional() {
    let (_app, ana, bruno) = start_with_strangers().await;
    make_friends(&ana, &bruno).await;

    add_close_friend(&ana, &bruno).await;

    assert_eq!(get_profile(&ana, &bruno).await["isCloseFriend"], true);
    assert_eq!(get_profile(&bruno, &ana).await["isCloseFriend"], false);
}

#[tokio::test]
async fn close_list_update_with_stranger_changes_nothing() {
    let (app, ana, bruno) = start_with_strangers().await;
    let carla = app.create_test_user("carla").await;
    make_friends(&ana, &carla).await;

    let update = json!({ "addUserIds": [carla.id, bruno.id] });
    let response = ana.client.patch("/close-friends", update).await;

    response.assert_error(409, "not_friends");
    assert_eq!(get_profile(&ana, &carla).await["isCloseFriend"], false);
}

#[tokio::test]
async fn unfriending_ends_friendship_for_both() {
    let (_app, ana, bruno) = start_with_strangers().await;
    make_friends(&ana, &bruno).await;

    remove_friend(&ana, &bruno).await;

    assert_eq!(get_relationship(&bruno, &ana).await, "none");
}

#[tokio::test]
async fn unfriending_deletes_close_list_entry() {
    let (_app, ana, bruno) = start_with_strangers().await;
    make_friends(&ana, &bruno).await;
    add_close_friend(&ana, &bruno).await;

    remove_friend(&bruno, &ana).await;
    make_friends(&ana, &bruno).await;

    assert_eq!(get_profile(&ana, &bruno).await["isCloseFriend"], false);
}
