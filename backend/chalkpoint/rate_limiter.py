import ipaddress
import math
import time
from typing import cast

from cachetools import TTLCache
from fastapi import HTTPException, Request, status
from pyrate_limiter import Duration, Rate, RateItem, StateBucket

MAX_CLIENT_COUNT = 50_000
IPV6_CLIENT_PREFIX_LENGTH = 64


def get_client_key(host: str) -> str:
    """Group IPv6 addresses by /64, because one subscriber controls that whole network."""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    if address.ipv4_mapped is not None:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False))


class RateLimiter:
    """One token bucket per client, in this worker's memory."""

    def __init__(self, requests_per_minute: int) -> None:
        self._rate = Rate(requests_per_minute, Duration.MINUTE)
        # A bucket that is idle for a minute is full again, so evicting it changes nothing.
        self._buckets: TTLCache[str, StateBucket] = TTLCache(maxsize=MAX_CLIENT_COUNT, ttl=60)

    def check_request(self, request: Request) -> None:
        """Take one token from the client's bucket, or raise a 429 with `Retry-After`."""
        key = get_client_key(request.client.host if request.client else "")
        bucket = self._buckets.get(key) or StateBucket([self._rate])
        self._buckets[key] = bucket
        item = RateItem(key, timestamp=time.monotonic_ns() // 1_000_000)
        if bucket.put(item):
            return
        # An in-memory bucket is synchronous; the library's type also covers remote stores.
        retry_after_seconds = math.ceil(cast(int, bucket.waiting(item)) / 1000)
        raise HTTPException(
            status.HTTP_429_TOO_MANY_REQUESTS,
            f"Rate limit of {self._rate.limit} requests per minute exceeded.",
            headers={"Retry-After": str(retry_after_seconds)},
        )
