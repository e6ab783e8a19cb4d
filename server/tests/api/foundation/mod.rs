mod binary;
mod http;
mod mock_servers;
mod openapi;
mod providers;
mod push;
mod rate_limits;
mod realtime;
