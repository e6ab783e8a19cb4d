//! Applies random operations to the server and to a plain model, and compares the two.

mod comparison;
mod model;
mod moment_operations;
mod operations;
mod simulation;
mod user_operations;

use proptest::test_runner::{Config, RngSeed, TestRunner};

use self::comparison::assert_reads_match;
use self::model::USER_COUNT;
use self::operations::generate_steps;
use self::simulation::Simulation;
use crate::support::TestApp;

#[test]
fn every_read_path_and_event_matches_model() {
    let runtime = tokio::runtime::Runtime::new().unwrap();
    let app = runtime.block_on(TestApp::start());
    let mut runner = TestRunner::new(Config {
        cases: 8,
        max_shrink_iters: 50,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    });

    let result = runner.run(&generate_steps(), |steps| {
        runtime.block_on(async {
            let mut simulation = Simulation::start(&app).await;
            for (operation, viewer) in steps {
                simulation.apply_operation(operation).await;
                assert_reads_match(&simulation, viewer).await;
            }
            simulation.deliver_pushes().await;
            for viewer in 0..USER_COUNT {
                assert_reads_match(&simulation, viewer).await;
            }
        });

        Ok(())
    });

    result.unwrap();
}
