"""Replaces patrol sessions, for the importer and the publishing API."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.aliases import resolve_beach_ids
from flagside.beaches.write_errors import InvalidRecordsError, RecordError
from flagside.catalogue import lock_catalogue
from flagside.patrols import roster_repository as repository
from flagside.patrols.models import MAX_SESSION_HOURS
from flagside.patrols.roster_repository import Period, RosterState
from flagside.patrols.roster_schemas import MAX_ROSTER_DAY_COUNT, PatrolRoster, RosterSession


@dataclass(frozen=True)
class RosterWriteResult:
    # These three count sessions.
    added_count: int
    removed_count: int
    unchanged_count: int
    changed_ids: list[str]


class InvalidSessionError(ValueError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name


async def replace_patrol_rosters(
    connection: AsyncConnection, rosters: Sequence[PatrolRoster], *, now: datetime
) -> RosterWriteResult:
    """Make the sessions in each roster's range equal to the roster's.

    Raises InvalidRecordsError before any write. The caller commits.
    """
    await lock_catalogue(connection)
    beach_ids = await resolve_beach_ids(connection, {roster.beach_id for roster in rosters})
    stored_states = await repository.get_roster_states(connection, beach_ids.values())
    _validate_rosters(rosters, beach_ids, now)
    sessions = _build_sessions(rosters, beach_ids, stored_states)

    states = dict(stored_states)
    ranges = []
    for roster in rosters:
        beach_id = beach_ids[roster.beach_id]
        timezone, coverage, source = states[beach_id]
        zone = ZoneInfo(timezone)
        today = now.astimezone(zone).date()
        coverage = coverage.add_range(roster.start_date, roster.end_date, today)
        states[beach_id] = RosterState(timezone, coverage, roster.source or source)
        ranges.append(_build_range(roster, beach_id, zone))

    stored_sessions = await repository.list_sessions(connection, ranges)
    added_sessions, removed_sessions = sessions - stored_sessions, stored_sessions - sessions
    await repository.delete_sessions(connection, removed_sessions)
    await repository.insert_sessions(connection, added_sessions)

    changed_ids = {session.beach_id for session in added_sessions | removed_sessions}
    changed_states = {
        beach_id: state
        for beach_id, state in states.items()
        if beach_id in changed_ids or state != stored_states[beach_id]
    }
    await repository.update_roster_states(connection, changed_states, now)
    return RosterWriteResult(
        added_count=len(added_sessions),
        removed_count=len(removed_sessions),
        unchanged_count=len(sessions) - len(added_sessions),
        changed_ids=sorted(changed_states),
    )


def _validate_rosters(
    rosters: Sequence[PatrolRoster], beach_ids: Mapping[str, str], now: datetime
) -> None:
    errors = []
    for index, roster in enumerate(rosters):
        if roster.beach_id not in beach_ids:
            message = f"no beach has the id {roster.beach_id!r}"
            errors.append(RecordError(index, "beach_id", message))
        if (roster.start_date - now.date()).days > MAX_ROSTER_DAY_COUNT:
            message = f"{roster.start_date} is more than {MAX_ROSTER_DAY_COUNT} days from now"
            errors.append(RecordError(index, "start_date", message))
    if errors:
        raise InvalidRecordsError(errors)


def _build_range(roster: PatrolRoster, beach_id: str, zone: ZoneInfo) -> Period:
    starts_at = datetime.combine(roster.start_date, time.min, zone)
    ends_at = datetime.combine(roster.end_date + timedelta(days=1), time.min, zone)
    return Period(beach_id, roster.provider, starts_at, ends_at)


def _build_sessions(
    rosters: Sequence[PatrolRoster],
    beach_ids: Mapping[str, str],
    states: Mapping[str, RosterState],
) -> set[Period]:
    ends_by_key: dict[tuple[str, str, datetime], datetime] = {}
    errors = []
    for roster_index, roster in enumerate(rosters):
        beach_id = beach_ids[roster.beach_id]
        zone = ZoneInfo(states[beach_id].timezone)
        for session_index, session in enumerate(roster.sessions):
            try:
                starts_at, ends_at = _convert_session(session, roster, zone)
            except InvalidSessionError as error:
                errors.append(
                    RecordError(roster_index, error.field_name, str(error), session_index)
                )
                continue
            if ends_by_key.setdefault((beach_id, roster.provider, starts_at), ends_at) != ends_at:
                message = "another session of this beach and provider has this start"
                errors.append(RecordError(roster_index, "start", message, session_index))
    if errors:
        raise InvalidRecordsError(errors)
    return {Period(*key, ends_at) for key, ends_at in ends_by_key.items()}


def _convert_session(
    session: RosterSession, roster: PatrolRoster, zone: ZoneInfo
) -> tuple[datetime, datetime]:
    starts_at = _convert_to_utc(session.start, zone, "start")
    ends_at = _convert_to_utc(session.end, zone, "end")
    if ends_at <= starts_at:
        raise InvalidSessionError("end", f"{session.end} is not after the start, {session.start}")
    if ends_at - starts_at > timedelta(hours=MAX_SESSION_HOURS):
        raise InvalidSessionError("end", f"a session lasts at most {MAX_SESSION_HOURS} hours")
    local_date = starts_at.astimezone(zone).date()
    if not roster.start_date <= local_date <= roster.end_date:
        raise InvalidSessionError(
            "start",
            f"the local date {local_date} is outside the roster's range, "
            f"{roster.start_date} to {roster.end_date}",
        )
    return starts_at, ends_at


def _convert_to_utc(value: datetime, zone: ZoneInfo, field_name: str) -> datetime:
    if value.tzinfo is not None:
        return value.astimezone(UTC)
    local_time = value.replace(tzinfo=zone)
    # The two folds differ only for a time that a clock change skips or repeats.
    if local_time.utcoffset() != local_time.replace(fold=1).utcoffset():
        raise InvalidSessionError(
            field_name, f"a clock change in {zone} skips or repeats {value}; add the UTC offset"
        )
    return local_time.astimezone(UTC)
