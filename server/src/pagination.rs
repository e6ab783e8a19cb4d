//! Keyset pagination of lists that are ordered by `(timestamp, id)`, newest first.
//!
//! ```sql
//! WHERE (created_at, id) < ($cursor_timestamp, $cursor_id)
//! ORDER BY created_at DESC, id DESC
//! LIMIT $fetch_count
//! ```

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

const DEFAULT_PAGE_SIZE: u16 = 20;
const MAX_PAGE_SIZE: u16 = 100;

/// The sort key of the last item of the previous page. The default precedes every item.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(try_from = "String", into = "String")]
pub struct Cursor {
    pub timestamp: DateTime<Utc>,
    pub id: Uuid,
}

impl Default for Cursor {
    fn default() -> Self {
        Self {
            timestamp: DateTime::<Utc>::MAX_UTC,
            id: Uuid::max(),
        }
    }
}

impl From<Cursor> for String {
    fn from(cursor: Cursor) -> Self {
        format!("{}_{}", cursor.timestamp.timestamp_micros(), cursor.id)
    }
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        parse_cursor(&text).ok_or("cursor must be the nextCursor of a previous page")
    }
}

fn parse_cursor(text: &str) -> Option<Cursor> {
    let (microseconds, id) = text.split_once('_')?;
    let timestamp = DateTime::from_timestamp_micros(microseconds.parse().ok()?)?;
    let id = id.parse().ok()?;

    (timestamp >= DateTime::UNIX_EPOCH).then_some(Cursor { timestamp, id })
}

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "u16")]
struct PageSize(u16);

impl Default for PageSize {
    fn default() -> Self {
        Self(DEFAULT_PAGE_SIZE)
    }
}

impl TryFrom<u16> for PageSize {
    type Error = String;

    fn try_from(size: u16) -> Result<Self, String> {
        match size {
            1..=MAX_PAGE_SIZE => Ok(Self(size)),
            _ => Err(format!("limit must be 1 to {MAX_PAGE_SIZE}")),
        }
    }
}

/// The query parameters of a paginated list.
#[derive(Clone, Copy, Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page; absent for the first page.
    #[serde(default)]
    #[param(value_type = String, required = false)]
    pub cursor: Cursor,

    /// Items per page: 1 to 100, 20 by default.
    #[serde(default)]
    #[param(value_type = u16, required = false)]
    limit: PageSize,
}

impl PageQuery {
    /// Returns the cursor for a list that is ordered oldest first.
    pub fn get_ascending_cursor(&self) -> Cursor {
        if self.cursor != Cursor::default() {
            return self.cursor;
        }

        Cursor {
            timestamp: DateTime::UNIX_EPOCH,
            id: Uuid::nil(),
        }
    }

    /// Returns the SQL `LIMIT`: one row more than the page, which shows whether another follows.
    pub fn get_fetch_count(&self) -> i64 {
        i64::from(self.limit.0) + 1
    }
}

/// One page of a list.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(value_type = Option<String>, required)]
    pub next_cursor: Option<Cursor>,
}

impl<T> Page<T> {
    /// Builds a page from the rows that were fetched with [`PageQuery::get_fetch_count`].
    pub fn from_rows(
        mut rows: Vec<T>,
        query: &PageQuery,
        get_cursor: impl Fn(&T) -> Cursor,
    ) -> Self {
        let page_size = usize::from(query.limit.0);
        let has_next_page = rows.len() > page_size;
        rows.truncate(page_size);

        Self {
            next_cursor: rows.last().filter(|_| has_next_page).map(get_cursor),
            items: rows,
        }
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    fn create_cursor(seconds: &i64) -> Cursor {
        Cursor {
            timestamp: DateTime::from_timestamp(*seconds, 123_456_000).unwrap(),
            id: Uuid::nil(),
        }
    }

    fn create_page(rows: Vec<i64>, limit: u16) -> Page<i64> {
        let query = serde_json::from_value(json!({ "limit": limit })).unwrap();

        Page::from_rows(rows, &query, create_cursor)
    }

    #[test]
    fn points_the_cursor_at_the_last_returned_item() {
        let page = create_page(vec![30, 20, 10], 2);

        assert_eq!(page.items, [30, 20]);
        assert_eq!(page.next_cursor, Some(create_cursor(&20)));
    }

    #[test]
    fn gives_a_full_last_page_no_cursor() {
        assert_eq!(create_page(vec![30, 20], 2).next_cursor, None);
    }

    #[test]
    fn cursor_keeps_microseconds() {
        let cursor = create_cursor(&1_900_000_000);

        assert_eq!(Cursor::try_from(String::from(cursor)), Ok(cursor));
    }

    #[test]
    fn rejects_an_invalid_limit_or_cursor() {
        for query in [
            json!({ "limit": 0 }),
            json!({ "limit": 101 }),
            json!({ "cursor": "abc" }),
            json!({ "cursor": format!("-1_{}", Uuid::nil()) }),
        ] {
            assert!(serde_json::from_value::<PageQuery>(query).is_err());
        }
    }
}
