//! Compares what the server returns with what the model predicts.

use std::collections::HashSet;

use serde_json::{Value, json};

use super::model::{Model, ReactionKind, USER_COUNT, Users};
use super::simulation::Simulation;
use crate::moments::scenario::*;
use crate::support::*;

pub async fn assert_events_match(sockets: &mut [TestSocket], name: &str, expected: Users) {
    let mut recipients = Users::new();
    for (user, socket) in sockets.iter_mut().enumerate() {
        if !socket.drain_events(name).await.is_empty() {
            recipients.insert(user);
        }
    }

    assert_eq!(recipients, expected, "recipients of {name}");
}

pub fn assert_preview_matches(
    simulation: &Simulation,
    previous_model: &Model,
    moment: usize,
    preview: &Value,
) {
    let (gained, lost) = previous_model.compare_access(&simulation.model);
    for (field, users) in [("gainedUsers", gained), ("lostUsers", lost)] {
        let actual: HashSet<Value> = pluck(&preview[field], "/id").into_iter().collect();
        let expected: HashSet<Value> = simulation.list_user_ids(&users).into_iter().collect();
        assert_eq!(actual, expected, "{field}");
    }

    assert_eq!(
        preview["viewerCount"],
        simulation.model.list_viewers(moment).len() - 1
    );
}

pub async fn assert_reads_match(simulation: &Simulation<'_>, viewer: usize) {
    let moment_checks = (0..simulation.moments.len())
        .map(|moment| assert_moment_matches(simulation, viewer, moment));

    tokio::join!(
        assert_feed_matches(simulation, viewer),
        assert_profiles_match(simulation, viewer),
        assert_activity_matches(simulation, viewer),
        futures_util::future::join_all(moment_checks),
    );
}

async fn assert_feed_matches(simulation: &Simulation<'_>, viewer: usize) {
    let user = &simulation.users[viewer];
    let expected_ids = list_moment_ids(simulation, simulation.model.list_visible_moments(viewer));

    let feed = list_all_pages(user, "/moments?limit=2").await;
    assert_eq!(pluck(&feed, "/id"), expected_ids, "feed");

    let request = json!({ "momentIds": list_moment_ids(simulation, 0..simulation.moments.len()) });
    let revalidation = user
        .client
        .post("/moments/revalidate", request)
        .await
        .expect_success();
    assert_eq!(
        pluck(&revalidation["moments"], "/id"),
        expected_ids,
        "revalidation"
    );
}

async fn assert_profiles_match(simulation: &Simulation<'_>, viewer: usize) {
    let Simulation { model, users, .. } = simulation;

    for owner in 0..USER_COUNT {
        let mut moments = model.list_visible_moments(viewer);
        moments.retain(|&moment| model.moments[moment].owner == owner);
        let expected_ids = list_moment_ids(simulation, moments);

        let path = format!("/users/{}/moments?limit=2", users[owner].id);
        let profile = list_all_pages(&users[viewer], &path).await;
        assert_eq!(pluck(&profile, "/id"), expected_ids, "profile");

        let view_as = list_all_pages(
            &users[owner],
            &format!("{path}&viewAsUserId={}", users[viewer].id),
        )
        .await;
        assert_eq!(pluck(&view_as, "/id"), expected_ids, "view as");
    }
}

async fn assert_activity_matches(simulation: &Simulation<'_>, viewer: usize) {
    let user = &simulation.users[viewer];
    let mut reactions = simulation.model.list_visible_reactions(viewer);
    reactions.retain(|reaction| reaction.activity_recipients.contains(&viewer));
    let expected_ids = simulation.list_user_ids(reactions.iter().map(|reaction| &reaction.author));

    let activity = list_all_pages(user, "/moment-activity?limit=2").await;
    assert_eq!(pluck(&activity, "/actor/id"), expected_ids, "activity");
    assert_eq!(
        count_unread_activity(user).await,
        expected_ids.len(),
        "unread count"
    );
}

async fn assert_moment_matches(simulation: &Simulation<'_>, viewer: usize, moment: usize) {
    let Simulation {
        model,
        users,
        moments,
        ..
    } = simulation;
    let path = get_moment_path(&moments[moment]);
    let media = &moments[moment]["media"][0];
    let client = &users[viewer].client;
    let detail = client.get(&path).await;
    let likes = client.get(&format!("{path}/likes")).await;
    let comments = client.get(&format!("{path}/comments")).await;
    let file = client.get(media["url"].as_str().unwrap()).await;
    let thumbnail = client.get(media["thumbnailUrl"].as_str().unwrap()).await;

    let statuses = [&detail, &likes, &comments, &file, &thumbnail].map(|response| response.status);
    if !model.can_view(viewer, moment) {
        assert_eq!(statuses, [404; 5], "statuses of a hidden Moment");
        return;
    }
    assert_eq!(statuses, [200; 5], "statuses of a visible Moment");

    let list_author_ids = |kind| {
        let mut reactions = model.list_visible_reactions(viewer);
        reactions.retain(|reaction| reaction.moment == moment && reaction.kind == kind);
        simulation.list_user_ids(reactions.iter().map(|reaction| &reaction.author))
    };
    let liker_ids = list_author_ids(ReactionKind::Like);
    let commenter_ids = list_author_ids(ReactionKind::Comment);
    assert_eq!(pluck(&likes.body["items"], "/user/id"), liker_ids, "likes");
    assert_eq!(
        pluck(&comments.body["items"], "/author/id"),
        commenter_ids,
        "comments"
    );
    assert_eq!(detail.body["likeCount"], liker_ids.len());
    assert_eq!(detail.body["commentCount"], commenter_ids.len());

    let is_owner = model.moments[moment].owner == viewer;
    let expected_viewer_count = is_owner.then(|| model.list_viewers(moment).len() - 1);
    assert_eq!(
        detail.body["sharing"]["viewerCount"],
        json!(expected_viewer_count)
    );
}

fn list_moment_ids(
    simulation: &Simulation,
    moments: impl IntoIterator<Item = usize>,
) -> Vec<Value> {
    moments
        .into_iter()
        .map(|moment| simulation.moments[moment]["id"].clone())
        .collect()
}
