use std::collections::BTreeSet;

use serde_json::{Value, json};

use super::comparison::{assert_events_match, assert_preview_matches};
use super::model::{Audience, Moment, ReactionKind, USER_COUNT, Users};
use super::simulation::Simulation;
use crate::moments::scenario::*;

/// Each method returns the owners whose Moments' visibility the operation may have changed.
impl Simulation<'_> {
    pub async fn publish_moment(&mut self, owner: usize, audience: Audience) -> Users {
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

    pub async fn set_audience(&mut self, mut moments: Vec<usize>, audience: Audience) -> Users {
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

    pub async fn delete_moment(&mut self, moment: usize) -> Users {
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

    pub async fn add_reaction(
        &mut self,
        author: usize,
        moment: usize,
        kind: ReactionKind,
    ) -> Users {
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
