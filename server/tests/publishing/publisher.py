"""A back office for tests."""

from datetime import timedelta

from tests.builders import NOW

PUBLISHER_KEY = "test-publisher-key-4f1c9a7be2d05368"
AUTHORIZATION = {"Authorization": f"Bearer {PUBLISHER_KEY}"}


def format_time(**offset):
    """Format the instant at `offset` from the tests' current time."""
    return (NOW + timedelta(**offset)).isoformat().replace("+00:00", "Z")


def build_report(**fields):
    return {
        "beachId": "bondi-beach",
        "revision": 1,
        "type": "closure",
        "severity": "major",
        "note": "Shark sighted near the flags.",
        "reportedAt": format_time(minutes=-5),
        "expiresAt": None,
    } | fields


class Publisher:
    def __init__(self, client):
        self.client = client

    async def send_request(self, method, path, **options):
        return await self.client.request(
            method, f"/publishing{path}", headers=AUTHORIZATION, **options
        )

    async def publish_report(self, report_id="r1", **fields):
        return await self.send_request("PUT", f"/reports/{report_id}", json=build_report(**fields))

    async def lift_report(self, report_id="r1", revision=2):
        body = {"revision": revision}
        return await self.send_request("POST", f"/reports/{report_id}/lift", json=body)

    async def attach_photo(self, content, report_id="r1"):
        files = {"photo": ("photo.jpg", content, "image/jpeg")}
        return await self.send_request("PUT", f"/reports/{report_id}/photo", files=files)
