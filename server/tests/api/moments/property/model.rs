//! The visibility rules, written without SQL. Users and Moments are indexes.

use std::collections::BTreeSet;

pub const USER_COUNT: usize = 4;

pub type Users = BTreeSet<usize>;

#[derive(Clone, Debug, Default)]
pub enum Audience {
    #[default]
    Friends,
    Close,
    Except(Users),
    OnlyMe,
}

#[derive(Clone, Default)]
pub struct User {
    pub friends: Users,
    pub close_friends: Users,
    pub blocked: Users,
    pub privacy: Audience,
    pub hidden_from: Users,
}

#[derive(Clone)]
pub struct Moment {
    pub owner: usize,
    pub audience: Audience,
    pub is_deleted: bool,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum ReactionKind {
    Like,
    Comment,
}

#[derive(Clone)]
pub struct Reaction {
    pub moment: usize,
    pub author: usize,
    pub kind: ReactionKind,
    pub activity_recipients: Users,
}

#[derive(Clone, Default)]
pub struct Model {
    pub users: [User; USER_COUNT],
    pub moments: Vec<Moment>,
    pub reactions: Vec<Reaction>,
}

impl Model {
    pub fn are_friends(&self, first: usize, second: usize) -> bool {
        self.users[first].friends.contains(&second)
    }

    pub fn is_blocked_between(&self, first: usize, second: usize) -> bool {
        self.users[first].blocked.contains(&second) || self.users[second].blocked.contains(&first)
    }

    pub fn can_view(&self, viewer: usize, moment: usize) -> bool {
        let Moment {
            owner,
            audience,
            is_deleted,
        } = &self.moments[moment];
        let settings = &self.users[*owner];
        let includes_viewer = |audience: &Audience| match audience {
            Audience::Friends => true,
            Audience::Close => settings.close_friends.contains(&viewer),
            Audience::Except(users) => !users.contains(&viewer),
            Audience::OnlyMe => false,
        };
        let is_shared = self.are_friends(*owner, viewer)
            && !self.is_blocked_between(*owner, viewer)
            && !settings.hidden_from.contains(&viewer)
            && includes_viewer(&settings.privacy)
            && includes_viewer(audience);

        !is_deleted && (viewer == *owner || is_shared)
    }

    pub fn can_view_reaction(&self, viewer: usize, reaction: &Reaction) -> bool {
        let owner = self.moments[reaction.moment].owner;
        let is_known_author = reaction.author == viewer
            || reaction.author == owner
            || (self.are_friends(viewer, reaction.author)
                && self.are_friends(owner, reaction.author));

        self.can_view(viewer, reaction.moment) && is_known_author
    }

    pub fn list_viewers(&self, moment: usize) -> Users {
        (0..USER_COUNT)
            .filter(|&viewer| self.can_view(viewer, moment))
            .collect()
    }

    /// Newest first.
    pub fn list_visible_moments(&self, viewer: usize) -> Vec<usize> {
        (0..self.moments.len())
            .rev()
            .filter(|&moment| self.can_view(viewer, moment))
            .collect()
    }

    /// Newest first.
    pub fn list_visible_reactions(&self, viewer: usize) -> Vec<&Reaction> {
        let reactions = self.reactions.iter().rev();

        reactions
            .filter(|reaction| self.can_view_reaction(viewer, reaction))
            .collect()
    }

    pub fn has_reacted(&self, author: usize, moment: usize, kind: ReactionKind) -> bool {
        let mut reactions = self.reactions.iter();

        reactions.any(|reaction| {
            (reaction.author, reaction.moment, reaction.kind) == (author, moment, kind)
        })
    }

    /// Returns the users who gain a Moment in `next`, and those who lose one.
    pub fn compare_access(&self, next: &Self) -> (Users, Users) {
        let (mut gained, mut lost) = (Users::new(), Users::new());
        for moment in 0..self.moments.len() {
            gained.extend(&next.list_viewers(moment) - &self.list_viewers(moment));
            lost.extend(&self.list_viewers(moment) - &next.list_viewers(moment));
        }

        (gained, lost)
    }

    /// Returns the users who gain or lose one of this model's reactions in `next`.
    pub fn compare_reaction_access(&self, next: &Self) -> Users {
        let has_difference = |&viewer: &usize| {
            self.reactions.iter().any(|reaction| {
                self.can_view_reaction(viewer, reaction) != next.can_view_reaction(viewer, reaction)
            })
        };

        (0..USER_COUNT).filter(has_difference).collect()
    }

    /// Returns whether the two were friends.
    pub fn delete_friendship(&mut self, first: usize, second: usize) -> bool {
        let were_friends = self.are_friends(first, second);
        for (user, other) in [(first, second), (second, first)] {
            self.users[user].friends.remove(&other);
            self.users[user].close_friends.remove(&other);
        }

        were_friends
    }

    pub fn add_reaction(&mut self, author: usize, moment: usize, kind: ReactionKind) {
        let mut reaction = Reaction {
            moment,
            author,
            kind,
            activity_recipients: Users::new(),
        };
        let is_subscribed = |user| {
            user == self.moments[moment].owner
                || (kind == ReactionKind::Comment && self.has_reacted(user, moment, kind))
        };
        reaction.activity_recipients = (0..USER_COUNT)
            .filter(|&user| {
                user != author && is_subscribed(user) && self.can_view_reaction(user, &reaction)
            })
            .collect();

        self.reactions.push(reaction);
    }
}
