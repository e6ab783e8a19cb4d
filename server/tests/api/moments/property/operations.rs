//! The operations, and the strategies that generate them.

use proptest::collection::{btree_set, vec};
use proptest::prelude::*;
use proptest::sample::Index;

use super::model::{Audience, ReactionKind, USER_COUNT, Users};

const MAX_STEP_COUNT: usize = 50;

/// The first `usize` is the user who acts. An `Index` selects one of the Moments.
#[derive(Clone, Debug)]
pub enum Operation {
    Befriend(usize, usize),
    Unfriend(usize, usize),
    Block(usize, usize),
    Unblock(usize, usize),
    SetClose(usize, usize, bool),
    SetPrivacy(usize, Audience, Users),
    Publish(usize, Audience),
    /// Applies to the first Moment, and to those of the others that have the same owner.
    SetAudience(Vec<Index>, Audience),
    Delete(Index),
    React(usize, Index, ReactionKind),
    DeliverPushes,
}

/// Each step is an operation and the user whose reads are compared after it.
pub fn generate_steps() -> impl Strategy<Value = Vec<(Operation, usize)>> {
    vec((generate_operation(), 0..USER_COUNT), 1..=MAX_STEP_COUNT)
}

fn generate_operation() -> impl Strategy<Value = Operation> {
    let user = || 0..USER_COUNT;
    let privacy = prop_oneof![3 => Just(Audience::Friends), 2 => Just(Audience::Close), 1 => Just(Audience::OnlyMe)];
    let reaction_kind = prop_oneof![Just(ReactionKind::Like), Just(ReactionKind::Comment)];

    prop_oneof![
        3 => generate_pair().prop_map(|(user, other)| Operation::Befriend(user, other)),
        1 => generate_pair().prop_map(|(user, other)| Operation::Unfriend(user, other)),
        1 => generate_pair().prop_map(|(user, other)| Operation::Block(user, other)),
        2 => generate_pair().prop_map(|(user, other)| Operation::Unblock(user, other)),
        4 => (generate_pair(), prop::bool::weighted(0.65))
            .prop_map(|((user, other), is_close)| Operation::SetClose(user, other, is_close)),
        2 => (user(), privacy, btree_set(user(), 0..=1))
            .prop_map(|(user, privacy, hidden)| Operation::SetPrivacy(user, privacy, hidden)),
        2 => (user(), generate_audience()).prop_map(|(user, audience)| Operation::Publish(user, audience)),
        4 => (vec(any::<Index>(), 1..=4), generate_audience())
            .prop_map(|(moments, audience)| Operation::SetAudience(moments, audience)),
        1 => any::<Index>().prop_map(Operation::Delete),
        7 => (user(), any::<Index>(), reaction_kind)
            .prop_map(|(user, moment, kind)| Operation::React(user, moment, kind)),
        1 => Just(Operation::DeliverPushes),
    ]
}

/// Two different users.
fn generate_pair() -> impl Strategy<Value = (usize, usize)> {
    (0..USER_COUNT, 1..USER_COUNT).prop_map(|(user, offset)| (user, (user + offset) % USER_COUNT))
}

fn generate_audience() -> impl Strategy<Value = Audience> {
    prop_oneof![
        2 => Just(Audience::Friends),
        3 => Just(Audience::Close),
        3 => btree_set(0..USER_COUNT, 1..=2).prop_map(Audience::Except),
        1 => Just(Audience::OnlyMe),
    ]
}
