import time
from collections import OrderedDict

RETENTION_S = 60.0


class RecentChanges:
    """The beaches that changed in the last `RETENTION_S`.

    A client requests a beach before it watches it, and would miss a change between the two.
    """

    def __init__(self) -> None:
        self._change_times_s: OrderedDict[str, float] = OrderedDict()

    def __contains__(self, beach_id: str) -> bool:
        change_time_s = self._change_times_s.get(beach_id)
        return change_time_s is not None and time.monotonic() - change_time_s < RETENTION_S

    def add(self, beach_id: str) -> None:
        self._change_times_s[beach_id] = time.monotonic()
        self._change_times_s.move_to_end(beach_id)
        while self._change_times_s and next(iter(self._change_times_s)) not in self:
            self._change_times_s.popitem(last=False)
