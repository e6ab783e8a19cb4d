//! Applies each operation to both the server and the model.

use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::comparison::assert_events_match;
use super::model::{Audience, Model, USER_COUNT, Users};
use super::operations::Operation;
use crate::support::*;

pub struct Simulation<'a> {
    pub app: &'a TestApp,
    pub model: Model,
    /// Devices without a socket, which therefore receive the pushes.
    pub users: Vec<TestUser>,
    /// Each user's second device.
    pub sockets: Vec<TestSocket>,
    /// Each Moment as its owner last received it.
    pub moments: Vec<Value>,
    /// The Moments whose push is queued, with their viewers at publication.
    pub queued_moment_pushes: Vec<(usize, Users)>,
    pub pushed_reaction_count: usize,
}

impl<'a> Simulation<'a> {
    /// Every user starts as everyone's friend, with one Moment.
    pub async fn start(app: &'a TestApp) -> Self {
        // A failed case leaves its jobs queued, and they must not affect the next one.
        app.run_pending_jobs().await;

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
        let reaction_viewers = previous_model.compare_reaction_access(&self.model);
        let recipients = [gained, lost, reaction_viewers, owners]
            .into_iter()
            .flatten();
        assert_events_match(&mut self.sockets, "moments:changed", recipients.collect()).await;
    }

    pub fn list_user_ids<'u>(&self, users: impl IntoIterator<Item = &'u usize>) -> Vec<Value> {
        users
            .into_iter()
            .map(|&user| json!(self.users[user].id))
            .collect()
    }

    pub fn serialize_audience(&self, audience: &Audience) -> Value {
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
