from quarterbell.core.publisher import LiveUpdate
from quarterbell.live.connection import MAX_QUEUED_MESSAGES, Connection
from quarterbell.live.hub import Hub
from quarterbell.live.schemas import CloseCode


def drain_outbox(connection):
    return [connection.outbox.get_nowait() for _ in range(connection.outbox.qsize())]


def test_a_client_that_stops_reading_is_closed_while_others_receive_everything(runtime):
    hub, stalled, reading = Hub(runtime), Connection(None), Connection(None)
    hub.subscribe(stalled, "earnings")
    hub.subscribe(reading, "earnings")
    received = []

    for _ in range(2 * MAX_QUEUED_MESSAGES):
        hub.dispatch_update(LiveUpdate(topic="earnings", data={"items": []}))
        received += drain_outbox(reading)

    assert received == ['{"type":"earnings","items":[]}'] * 2 * MAX_QUEUED_MESSAGES
    assert drain_outbox(stalled)[MAX_QUEUED_MESSAGES:] == [CloseCode.TRY_AGAIN_LATER]
