use serde_json::json;

use super::model::{Audience, Users};
use super::simulation::Simulation;
use crate::moments::scenario::update_settings;
use crate::support::make_friends;

/// Each method returns the owners whose Moments' visibility the operation may have changed.
impl Simulation<'_> {
    pub async fn befriend_user(&mut self, user: usize, other: usize) -> Users {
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

    pub fn delete_friendship(&mut self, user: usize, other: usize) -> Users {
        if self.model.delete_friendship(user, other) {
            Users::from([user, other])
        } else {
            Users::new()
        }
    }

    pub async fn unblock_user(&mut self, user: usize, other: usize) -> Users {
        let path = format!("/blocks/{}", self.users[other].id);
        self.users[user].client.delete(&path).await.expect_success();
        self.model.users[user].blocked.remove(&other);

        Users::new()
    }

    pub async fn set_close(&mut self, user: usize, other: usize, is_close: bool) -> Users {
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

    pub async fn set_privacy(&mut self, user: usize, privacy: Audience, hidden: Users) -> Users {
        let privacy_name = &self.serialize_audience(&privacy)["audience"];
        let update =
            json!({ "privacy": privacy_name, "hiddenUserIds": self.list_user_ids(&hidden) });
        update_settings(&self.users[user], update).await;
        self.model.users[user].privacy = privacy;
        self.model.users[user].hidden_from = hidden;

        Users::from([user])
    }
}
