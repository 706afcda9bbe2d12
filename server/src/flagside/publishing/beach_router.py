from typing import Annotated

from fastapi import APIRouter, Path

from flagside.alerts.outbox import record_beach_changes
from flagside.beaches.parameters import BeachIdPath
from flagside.beaches.profile_schemas import BeachProfile, BeachProfileFields
from flagside.beaches.profile_service import upsert_beach_profiles
from flagside.beaches.record_types import RecordId
from flagside.beaches.repository import resolve_beach_id
from flagside.dependencies import CurrentTimeDep, DatabaseDep
from flagside.patrols.roster_schemas import PatrolRoster, PatrolRosterFields
from flagside.patrols.roster_service import replace_patrol_rosters
from flagside.publishing.authentication import PublisherRoute
from flagside.publishing.schemas import PublishedBeach, PublishedRoster

router = APIRouter(prefix="/publishing/beaches/{beachId}", route_class=PublisherRoute)


@router.put("")
async def publish_beach_profile(
    database: DatabaseDep,
    now: CurrentTimeDep,
    beach_id: Annotated[RecordId, Path(alias="beachId")],
    body: BeachProfileFields,
) -> PublishedBeach:
    """Create or update a beach. A new id for a beach that is already stored becomes its alias."""
    profile = BeachProfile(id=beach_id, **body.model_dump(exclude_unset=True))
    async with database.begin() as connection:
        result = await upsert_beach_profiles(connection, [profile], now=now)
        await record_beach_changes(connection, result.changed_ids)
    return PublishedBeach(beach_id=result.beach_ids[beach_id], is_changed=bool(result.changed_ids))


@router.put("/patrol-sessions")
async def publish_patrol_sessions(
    database: DatabaseDep, now: CurrentTimeDep, beach_id: BeachIdPath, body: PatrolRosterFields
) -> PublishedRoster:
    """Replace one provider's sessions at a beach over a range of local dates."""
    async with database.begin() as connection:
        current_id = await resolve_beach_id(connection, beach_id)
        roster = PatrolRoster(beach_id=current_id, **dict(body))
        result = await replace_patrol_rosters(connection, [roster], now=now)
        await record_beach_changes(connection, result.changed_ids)
    return PublishedRoster(
        beach_id=current_id,
        is_changed=bool(result.changed_ids),
        added_count=result.added_count,
        removed_count=result.removed_count,
    )
