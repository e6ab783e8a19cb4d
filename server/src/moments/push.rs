//! Push jobs. They select their recipients when they run, so a user who has lost access gets
//! nothing. A notification holds a name and an id, never a caption or a comment.

use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::reactions::MomentReactionKind;
use crate::jobs::Job;
use crate::locale::Locale;
use crate::push::{PushNotification, push_to_users};
use crate::state::AppState;

#[derive(Serialize, Deserialize)]
pub struct MomentPushJob {
    pub(super) moment_id: Uuid,
    /// The viewers at publication. A user who gains access later gets no push.
    pub(super) initial_viewer_ids: Vec<Uuid>,
}

impl Job for MomentPushJob {
    const KIND: &str = "moment_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let moment = sqlx::query!(
            r#"SELECT owner.display_name AS owner_name, array_agg(viewer_id) AS "recipient_ids!"
               FROM visible_moments moment
               JOIN users owner ON owner.id = moment.owner_id
               WHERE moment.id = $1 AND viewer_id <> owner_id AND viewer_id = ANY($2)
               GROUP BY owner.id"#,
            self.moment_id,
            &self.initial_viewer_ids,
        )
        .fetch_optional(&state.db)
        .await?;
        let Some(moment) = moment else {
            return Ok(());
        };

        push_to_users(&state, &moment.recipient_ids, |locale| PushNotification {
            title: moment.owner_name.clone(),
            body: get_moment_body(locale).to_owned(),
            data: json!({ "type": "moment", "momentId": self.moment_id }),
        })
        .await
    }
}

#[derive(Serialize, Deserialize)]
pub struct ReactionPushJob {
    pub(super) reaction_id: Uuid,
}

impl Job for ReactionPushJob {
    const KIND: &str = "moment_reaction_push";

    async fn run(self, state: AppState) -> anyhow::Result<()> {
        let reaction = sqlx::query!(
            r#"SELECT author.display_name AS author_name, kind AS "kind!: MomentReactionKind",
                   moment_id AS "moment_id!", array_agg(recipient_id) AS "recipient_ids!"
               FROM moment_activities
               JOIN visible_moment_reactions reaction
                   ON reaction.id = reaction_id AND viewer_id = recipient_id
               JOIN users author ON author.id = reaction.author_id
               WHERE reaction_id = $1
               GROUP BY author.id, kind, moment_id"#,
            self.reaction_id,
        )
        .fetch_optional(&state.db)
        .await?;
        let Some(reaction) = reaction else {
            return Ok(());
        };

        push_to_users(&state, &reaction.recipient_ids, |locale| PushNotification {
            title: reaction.author_name.clone(),
            body: get_reaction_body(reaction.kind, locale).to_owned(),
            data: json!({ "type": "moment_reaction", "momentId": reaction.moment_id }),
        })
        .await
    }
}

fn get_moment_body(locale: Locale) -> &'static str {
    match locale {
        Locale::En => "Shared a new Moment",
        Locale::PtBr => "Compartilhou um novo Momento",
    }
}

fn get_reaction_body(kind: MomentReactionKind, locale: Locale) -> &'static str {
    match (kind, locale) {
        (MomentReactionKind::Like, Locale::En) => "Liked your Moment",
        (MomentReactionKind::Like, Locale::PtBr) => "Curtiu seu Momento",
        (MomentReactionKind::Comment, Locale::En) => "Commented on a Moment",
        (MomentReactionKind::Comment, Locale::PtBr) => "Comentou em um Momento",
    }
}
