use std::ops::RangeInclusive;
use std::path::Path;
use std::sync::Arc;

use anyhow::Context;
use bytes::Bytes;
use futures_util::stream::BoxStream;
use object_store::aws::AmazonS3Builder;
use object_store::buffered::BufWriter;
use object_store::local::LocalFileSystem;
use object_store::{GetOptions, ObjectStore, ObjectStoreExt};
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

/// One of the stored files of a media row.
#[derive(Clone, Copy)]
pub(super) enum Rendition {
    Original,
    Thumbnail,
}

/// Holds the content of uploads, in a local directory or an S3 bucket.
#[derive(Clone)]
pub struct MediaStore(Arc<dyn ObjectStore>);

impl MediaStore {
    /// Opens `s3://<bucket>`, configured by the `AWS_*` variables, or else a directory path.
    pub fn open(location: &str) -> anyhow::Result<Self> {
        if location.starts_with("s3://") {
            let bucket = AmazonS3Builder::from_env().with_url(location).build()?;
            return Ok(Self(Arc::new(bucket)));
        }

        std::fs::create_dir_all(location)
            .with_context(|| format!("failed to create the media directory {location}"))?;
        let directory = LocalFileSystem::new_with_prefix(location)?.with_fsync(true);

        Ok(Self(Arc::new(directory)))
    }

    pub(super) async fn write_file(
        &self,
        media_ref: Uuid,
        rendition: Rendition,
        source_path: &Path,
    ) -> anyhow::Result<()> {
        let mut source = tokio::fs::File::open(source_path).await?;
        let mut writer = BufWriter::new(self.0.clone(), get_object_path(media_ref, rendition));
        if let Err(error) = tokio::io::copy(&mut source, &mut writer).await {
            // S3 keeps the parts of an unfinished multipart upload until it is aborted.
            writer.abort().await?;
            return Err(error.into());
        }

        Ok(writer.shutdown().await?)
    }

    pub(super) async fn read_range(
        &self,
        media_ref: Uuid,
        rendition: Rendition,
        byte_range: &RangeInclusive<u64>,
    ) -> anyhow::Result<BoxStream<'static, object_store::Result<Bytes>>> {
        let options = GetOptions::new().with_range(Some(*byte_range.start()..byte_range.end() + 1));
        let object = self
            .0
            .get_opts(&get_object_path(media_ref, rendition), options)
            .await?;

        Ok(object.into_stream())
    }

    pub(super) async fn delete_files(&self, media_ref: Uuid) -> anyhow::Result<()> {
        for rendition in [Rendition::Original, Rendition::Thumbnail] {
            match self.0.delete(&get_object_path(media_ref, rendition)).await {
                Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error.into()),
            }
        }

        Ok(())
    }
}

fn get_object_path(media_ref: Uuid, rendition: Rendition) -> object_store::path::Path {
    let prefix = match rendition {
        Rendition::Original => "originals",
        Rendition::Thumbnail => "thumbnails",
    };
    // Spreads the files over 256 subdirectories.
    let shard = media_ref.as_bytes()[0];

    format!("{prefix}/{shard:02x}/{media_ref}").into()
}
