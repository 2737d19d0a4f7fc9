from datetime import date

import pytest

from quarterbell.alerts.date_changes import send_date_change_emails
from quarterbell.earnings.models import EventStatus
from tests.account_support import create_user, run_concurrently, serve_mailbox, update_event
from tests.factories import create_company, create_event


@pytest.fixture
def mailbox(runtime):
    with serve_mailbox(runtime) as mailbox:
        yield mailbox


@pytest.fixture
def edit_alerts(client, runtime):
    """Ana has CROX as a favorite and starts without alerts."""
    create_company(runtime, "CROX", name="Crocs <b>")
    create_company(runtime, "CAKE")
    ana = create_user(runtime)
    addition = {"symbol": "CROX", "addedAt": "2027-01-01T00:00:00Z"}
    client.put("/favorites", json={"additions": [addition]}, headers=ana.headers)
    return lambda **edits: client.put("/alerts", json=edits, headers=ana.headers)


def create_moved_event(runtime, symbol="CROX", from_day=14, to_day=19, **overrides):
    """The clock starts on January 11."""
    return create_event(
        runtime,
        symbol,
        date(2027, 1, to_day),
        previous_date=date(2027, 1, from_day),
        moved_at=runtime.clock(),
        **overrides,
    )


def collect_subjects(runtime, mailbox):
    """Run the task and return the subjects of all emails so far."""
    send_date_change_emails(runtime)
    return [message["Subject"] for message in mailbox.messages]


def test_the_email_states_both_dates(runtime, mailbox, edit_alerts):
    edit_alerts(additions=["CROX"])
    create_moved_event(runtime)

    send_date_change_emails(runtime)

    (message,) = mailbox.messages
    assert message["To"] == "ana@example.com"
    assert (
        "Crocs &lt;b&gt; (CROX) now reports on Tuesday, Jan 19, after the market closes. "
        "It moved from Thursday, Jan 14."
    ) in message.get_body(["html"]).get_content()


@pytest.mark.parametrize(
    ("from_day", "to_day", "expected_count"), [(18, 28, 1), (28, 18, 1), (19, 28, 0)]
)
def test_either_date_must_be_within_seven_days(
    runtime, mailbox, edit_alerts, from_day, to_day, expected_count
):
    edit_alerts(additions=["CROX"])
    create_moved_event(runtime, from_day=from_day, to_day=to_day)

    assert len(collect_subjects(runtime, mailbox)) == expected_count


@pytest.mark.parametrize(
    ("edits", "expected_count"),
    [
        ({"settings": {"alertAllFavorites": True}}, 1),
        ({"additions": ["CAKE"]}, 0),
        ({"additions": ["CROX"], "settings": {"dateChangeEmail": False}}, 0),
    ],
)
def test_the_settings_decide_who_is_emailed(runtime, mailbox, edit_alerts, edits, expected_count):
    edit_alerts(**edits)
    create_moved_event(runtime)

    assert len(collect_subjects(runtime, mailbox)) == expected_count


def test_a_move_before_the_alert_was_set_is_not_emailed(runtime, clock, mailbox, edit_alerts):
    create_moved_event(runtime)
    clock.advance(minutes=1)
    edit_alerts(additions=["CROX"])

    assert collect_subjects(runtime, mailbox) == []


def test_a_cancelled_report_is_not_emailed(runtime, mailbox, edit_alerts):
    edit_alerts(additions=["CROX"])
    create_moved_event(runtime, status=EventStatus.CANCELLED)

    assert collect_subjects(runtime, mailbox) == []


def test_several_moves_share_one_email(runtime, mailbox, edit_alerts):
    edit_alerts(additions=["CROX", "CAKE"])
    create_moved_event(runtime, "CROX")
    create_moved_event(runtime, "CAKE")

    assert collect_subjects(runtime, mailbox) == ["2 of your earnings dates moved"]


def test_a_favorite_with_its_own_alert_is_listed_once(runtime, mailbox, edit_alerts):
    edit_alerts(additions=["CROX"], settings={"alertAllFavorites": True})
    create_moved_event(runtime)

    assert collect_subjects(runtime, mailbox) == ["CROX earnings moved to Tuesday, Jan 19"]


def test_a_move_is_emailed_once(runtime, clock, mailbox, edit_alerts):
    edit_alerts(additions=["CROX"])
    create_moved_event(runtime)
    send_date_change_emails(runtime)

    clock.advance(days=1)

    assert len(collect_subjects(runtime, mailbox)) == 1


def test_a_second_move_waits_for_the_next_day(runtime, clock, mailbox, edit_alerts):
    edit_alerts(additions=["CROX"])
    event = create_moved_event(runtime)
    send_date_change_emails(runtime)
    update_event(runtime, event, date=date(2027, 1, 15), previous_date=event.date)
    edit_alerts(settings={"eveningReminder": True})

    assert len(collect_subjects(runtime, mailbox)) == 1
    clock.advance(days=1)
    assert collect_subjects(runtime, mailbox)[1:] == ["CROX earnings moved to Friday, Jan 15"]


def test_a_refused_email_is_sent_by_the_next_run(runtime, mailbox, edit_alerts):
    edit_alerts(additions=["CROX"])
    create_moved_event(runtime)
    mailbox.is_refusing = True
    send_date_change_emails(runtime)

    mailbox.is_refusing = False

    assert collect_subjects(runtime, mailbox) == ["CROX earnings moved to Tuesday, Jan 19"]


def test_concurrent_runs_send_one_email(runtime, mailbox, edit_alerts):
    edit_alerts(additions=["CROX"])
    create_moved_event(runtime)

    run_concurrently(send_date_change_emails, [runtime] * 4)

    assert len(mailbox.messages) == 1
