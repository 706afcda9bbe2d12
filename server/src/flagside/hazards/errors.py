from http import HTTPStatus

from flagside.errors import DomainError


class ReportNotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "report_not_found"

    def __init__(self, report_id: str) -> None:
        super().__init__(f"No report has report_id={report_id!r}")


class RevisionConflictError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "revision_conflict"

    def __init__(self, revision: int) -> None:
        super().__init__(f"revision={revision} is stored with other content. Increase it.")


class ReportLiftedError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "report_lifted"

    def __init__(self, report_id: str) -> None:
        super().__init__(f"report_id={report_id!r} is lifted. Publish under a new id.")


class ReportBeachConflictError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "report_beach_conflict"

    def __init__(self, report_id: str, beach_id: str) -> None:
        super().__init__(
            f"report_id={report_id!r} belongs to beach_id={beach_id!r}. Publish under a new id."
        )


class PhotoNotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "photo_not_found"

    def __init__(self, file_name: str) -> None:
        super().__init__(f"No photo has file_name={file_name!r}")


class PhotoStorageDisabledError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "photo_storage_disabled"

    def __init__(self) -> None:
        super().__init__("The server stores no photos, because PHOTO_DIRECTORY is not set")
