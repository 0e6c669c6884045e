from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Path, Response, status

from chalkpoint.dependencies import ShareStoreDependency, limit_share_rate
from chalkpoint.schemas.errors import describe_errors
from chalkpoint.schemas.shares import CreatedShare, Share

# A share never changes; a day bounds how long a deleted one stays in caches.
SHARE_CACHE_HEADERS = {"Cache-Control": "public, max-age=86400"}

router = APIRouter(prefix="/shares", tags=["shares"])


@router.get("/{shareId}", response_model=Share, responses=describe_errors(404, 422, 503))
async def get_share(
    share_id: Annotated[str, Path(alias="shareId")], store: ShareStoreDependency
) -> Response:
    share = await store.find_share(share_id)
    if share is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, "No share has this shareId.")
    return Response(share.serialize(), media_type="application/json", headers=SHARE_CACHE_HEADERS)


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    dependencies=[Depends(limit_share_rate)],
    responses=describe_errors(400, 413, 422, 429, 503),
)
async def create_share(share: Share, store: ShareStoreDependency) -> CreatedShare:
    return CreatedShare.model_construct(share_id=await store.insert_share(share))
