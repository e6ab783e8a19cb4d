//! Applies each operation to both the server and the model.

use std::collections::BTreeSet;

use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::comparison::{assert_events_match, assert_preview_matches};
use super::model::{Audience, Model, Moment, ReactionKind, USER_COUNT, Users};
use super::operations::Operation;
use crate::moments::scenario::*;
use crate::support::*;

pub struct Simulation<'a> {
    app: &'a TestApp,
    pub model: Model,
    /// Devices without a socket, which therefore receive the pushes.
    pub users: Vec<TestUser>,
    /// Each user's second device.
    pub sockets: Vec<TestSocket>,
    /// Each Moment as its owner last received it.
    pub moments: Vec<Value>,
    /// The Moments whose push is queued, with their viewers at publication.
    queued_moment_pushes: Vec<(usize, Users)>,
    pushed_reaction_count: usize,
}

impl<'a> Simulation<'a> {
    /// Every user starts as everyone's friend, with one Moment.
    pub async fn start(app: &'a TestApp) -> Self {
        let mut simulation = Self {
            app,
            model: Model::default(),
            users: Vec::new(),
            sockets: Vec::new(),
            moments: Vec::new(),
            queued_moment_pushes: Vec::new(),
            pushed_reaction_count: 0,
        };

        for user in 0..USER_COUNT {
            let test_user = app
                .create_test_user(&Uuid::new_v4().simple().to_string())
                .await;
            simulation.sockets.push(
                app.connect_socket(&app.add_test_device(&test_user).await)
                    .await,
            );
            simulation.users.push(test_user);
            for other in 0..user {
                simulation
                    .apply_operation(Operation::Befriend(user, other))
                    .await;
            }
            simulation
                .apply_operation(Operation::Publish(user, Audience::Friends))
                .await;
        }

        simulation
    }

    pub async fn apply_operation(&mut self, operation: Operation) {
        let previous_model = self.model.clone();
        let moment_count = self.moments.len();
        self.app.clock.advance(TimeDelta::seconds(1));

        let owners = match operation {
            Operation::Befriend(user, other) => self.befriend_user(user, other).await,
            Operation::Unfriend(user, other) => {
                remove_friend(&self.users[user], &self.users[other]).await;
                self.delete_friendship(user, other)
            }
            Operation::Block(user, other) => {
                block_user(&self.users[user], &self.users[other]).await;
                self.model.users[user].blocked.insert(other);
                self.delete_friendship(user, other)
            }
            Operation::Unblock(user, other) => self.unblock_user(user, other).await,
            Operation::SetClose(user, other, is_close) => {
                self.set_close(user, other, is_close).await
            }
            Operation::SetPrivacy(user, privacy, hidden) => {
                self.set_privacy(user, privacy, hidden).await
            }
            Operation::Publish(user, audience) => self.publish_moment(user, audience).await,
            Operation::SetAudience(indexes, audience) => {
                let moments = indexes
                    .iter()
                    .map(|index| index.index(moment_count))
                    .collect();
                self.set_audience(moments, audience).await
            }
            Operation::Delete(index) => self.delete_moment(index.index(moment_count)).await,
            Operation::React(user, index, kind) => {
                self.add_reaction(user, index.index(moment_count), kind)
                    .await
            }
            Operation::DeliverPushes => self.deliver_pushes().await,
        };

        let (gained, lost) = previous_model.compare_access(&self.model);
        assert_events_match(
            &mut self.sockets,
            "moments:changed",
            &(&gained | &lost) | &owners,
        )
        .await;
    }
}

/// Each method returns the owners whose Moments' visibility the operation may have changed.
impl Simulation<'_> {
    async fn befriend_user(&mut self, user: usize, other: usize) -> Users {
        if self.model.is_blocked_between(user, other) {
            let path = format!("/friend-requests/{}", self.users[other].id);
            assert_eq!(
                self.users[user].client.put(&path, json!({})).await.status,
                403
            );
            return Users::new();
        }

        make_friends(&self.users[user], &self.users[other]).await;
        self.model.users[other].friends.insert(user);
        let is_new = self.model.users[user].friends.insert(other);

        if is_new {
            Users::from([user, other])
        } else {
            Users::new()
        }
    }

    fn delete_friendship(&mut self, user: usize, other: usize) -> Users {
        if self.model.delete_friendship(user, other) {
            Users::from([user, other])
        } else {
            Users::new()
        }
    }

    async fn unblock_user(&mut self, user: usize, other: usize) -> Users {
        let path = format!("/blocks/{}", self.users[other].id);
        self.users[user].client.delete(&path).await.expect_success();
        self.model.users[user].blocked.remove(&other);

        Users::new()
    }

    async fn set_close(&mut self, user: usize, other: usize, is_close: bool) -> Users {
        let field = if is_close {
            "addUserIds"
        } else {
            "removeUserIds"
        };
        let update = json!({ field: [self.users[other].id] });
        let response = self.users[user]
            .client
            .patch("/close-friends", update)
            .await;
        if is_close && !self.model.are_friends(user, other) {
            response.assert_error(409, "not_friends");
            return Users::new();
        }

        response.expect_success();
        if is_close {
            self.model.users[user].close_friends.insert(other);
        } else {
            self.model.users[user].close_friends.remove(&other);
        }

        Users::from([user])
    }

    async fn set_privacy(&mut self, user: usize, privacy: Audience, hidden: Users) -> Users {
        let privacy_name = &self.serialize_audience(&privacy)["audience"];
        let update =
            json!({ "privacy": privacy_name, "hiddenUserIds": self.list_user_ids(&hidden) });
        update_settings(&self.users[user], update).await;
        self.model.users[user].privacy = privacy;
        self.model.users[user].hidden_from = hidden;

        Users::from([user])
    }

    async fn publish_moment(&mut self, owner: usize, audience: Audience) -> Users {
        let moment = self.moments.len();
        let fields = self.serialize_audience(&audience);
        self.moments
            .push(publish_moment(self.app, &self.users[owner], fields).await);
        self.model.moments.push(Moment {
            owner,
            audience,
            is_deleted: false,
        });
        self.queued_moment_pushes
            .push((moment, self.model.list_viewers(moment)));
        assert_events_match(
            &mut self.sockets,
            "moment:created",
            self.model.list_viewers(moment),
        )
        .await;

        Users::new()
    }

    async fn set_audience(&mut self, mut moments: Vec<usize>, audience: Audience) -> Users {
        let owner = self.model.moments[moments[0]].owner;
        moments.retain(|&moment| self.model.moments[moment].owner == owner);
        let selected: Vec<&Value> = moments
            .iter()
            .map(|&moment| &self.moments[moment])
            .collect();
        let selection = self.serialize_audience(&audience);
        let preview = preview_audience(&self.users[owner], &selected, selection.clone()).await;
        let response = put_audience(&self.users[owner], &selected, selection).await;
        if moments
            .iter()
            .any(|&moment| self.model.moments[moment].is_deleted)
        {
            assert_eq!((preview.status, response.status), (404, 404));
            return Users::new();
        }

        let previous_model = self.model.clone();
        for updated in response.expect_success().as_array().unwrap() {
            let moment = self
                .moments
                .iter()
                .position(|moment| moment["id"] == updated["id"])
                .unwrap();
            self.moments[moment] = updated.clone();
        }
        for &moment in &moments {
            self.model.moments[moment].audience = audience.clone();
        }
        assert_preview_matches(self, &previous_model, moments[0], &preview.expect_success());

        Users::from([owner])
    }

    async fn delete_moment(&mut self, moment: usize) -> Users {
        let Moment {
            owner, is_deleted, ..
        } = self.model.moments[moment];
        let response = delete_moment(&self.users[owner], &self.moments[moment]).await;
        assert_eq!(response.status, if is_deleted { 404 } else { 204 });
        self.model.moments[moment].is_deleted = true;

        if is_deleted {
            Users::new()
        } else {
            Users::from([owner])
        }
    }

    async fn add_reaction(&mut self, author: usize, moment: usize, kind: ReactionKind) -> Users {
        let (user, target) = (&self.users[author], &self.moments[moment]);
        let response = match kind {
            ReactionKind::Like => like_moment(user, target).await,
            ReactionKind::Comment => post_comment(self.app, user, target, "Nice").await,
        };
        let is_repeated_like =
            kind == ReactionKind::Like && self.model.has_reacted(author, moment, kind);

        let mut viewers = Users::new();
        if !self.model.can_view(author, moment) {
            response.assert_error(404, "not_found");
        } else if !is_repeated_like {
            response.expect_success();
            self.model.add_reaction(author, moment, kind);
            let reaction = self.model.reactions.last().unwrap();
            viewers.extend(
                (0..USER_COUNT).filter(|&user| self.model.can_view_reaction(user, reaction)),
            );
        }
        assert_events_match(&mut self.sockets, "moment:reactions", viewers).await;

        Users::new()
    }

    pub async fn deliver_pushes(&mut self) -> Users {
        let mut expected = BTreeSet::new();
        let mut expect_push = |user: usize, moment: usize, push_type: &str| {
            let data = json!({ "type": push_type, "momentId": self.moments[moment]["id"] });
            expected.insert((self.users[user].push_token.clone(), data.to_string()));
        };
        for (moment, initial_viewers) in self.queued_moment_pushes.drain(..) {
            let mut recipients = &initial_viewers & &self.model.list_viewers(moment);
            recipients.remove(&self.model.moments[moment].owner);
            recipients
                .into_iter()
                .for_each(|user| expect_push(user, moment, "moment"));
        }
        for reaction in &self.model.reactions[self.pushed_reaction_count..] {
            let recipients = reaction.activity_recipients.iter();
            for &user in recipients.filter(|&&user| self.model.can_view_reaction(user, reaction)) {
                expect_push(user, reaction.moment, "moment_reaction");
            }
        }
        self.pushed_reaction_count = self.model.reactions.len();

        let earlier_push_count = self.app.inbox.list_pushes().len();
        self.app.run_pending_jobs().await;
        let pushes = self
            .app
            .inbox
            .list_pushes()
            .into_iter()
            .skip(earlier_push_count);
        let actual: BTreeSet<_> = pushes
            .filter(|push| push.notification.data["momentId"].is_string())
            .map(|push| (push.token, push.notification.data.to_string()))
            .collect();
        assert_eq!(actual, expected, "pushes");

        Users::new()
    }
}

impl Simulation<'_> {
    pub fn list_user_ids<'u>(&self, users: impl IntoIterator<Item = &'u usize>) -> Vec<Value> {
        users
            .into_iter()
            .map(|&user| json!(self.users[user].id))
            .collect()
    }

    fn serialize_audience(&self, audience: &Audience) -> Value {
        match audience {
            Audience::Friends => json!({ "audience": "friends" }),
            Audience::Close => json!({ "audience": "close" }),
            Audience::Except(users) => {
                json!({ "audience": "except", "exceptUserIds": self.list_user_ids(users) })
            }
            Audience::OnlyMe => json!({ "audience": "only_me" }),
        }
    }
}
