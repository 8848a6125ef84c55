import asyncio
from collections import Counter
from uuid import uuid4

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)

WORKER_INDEXES = strategies.sampled_from([0, 1])
MACHINE_SETTINGS = hypothesis.settings(
    max_examples=20,
    stateful_step_count=25,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)


def replay_events(events):
    """Returns the status and holder id after `events`, oldest first. Fails on an illegal one."""
    status, holder_id = "available", None
    for event in events:
        assert event["fromUserId"] == holder_id
        holder_id = event["toUserId"]
        status = {
            ("available", "issue", None): "issued",
            ("available", "retire", None): "retired",
            ("issued", "handover", None): "issued",
            ("issued", "return", "good"): "available",
            ("issued", "return", "damaged"): "repair",
            ("repair", "repair", None): "available",
            ("repair", "retire", None): "retired",
        }[status, event["kind"], event["condition"]]
    return status, holder_id


class CustodyMachine(RuleBasedStateMachine):
    """Sends legal and illegal actions for one device."""

    handover_ids = Bundle("handover_ids")

    def __init__(self, send_request, worker_headers_by_id):
        super().__init__()
        self.send_request = send_request
        self.worker_ids = list(worker_headers_by_id)
        self.worker_headers = list(worker_headers_by_id.values())
        self.event_count = 0

    @initialize(worker_index=WORKER_INDEXES)
    def add_issued_device(self, worker_index):
        self.other_device_counts = self.send_request("GET", "/devices/counts")
        body = {"assetTag": uuid4().hex, "type": "Power tool", "name": "Drill"}
        self.device_id = self.send_request("POST", "/devices", body)["id"]
        self.device_url = f"/devices/{self.device_id}"
        self.issue_device(worker_index)

    @rule(worker_index=WORKER_INDEXES)
    def issue_device(self, worker_index):
        body = {"userId": self.worker_ids[worker_index]}
        self.send_request("POST", f"{self.device_url}/issue", body)

    @rule(worker_index=WORKER_INDEXES, condition=strategies.sampled_from(["good", "damaged"]))
    def return_device(self, worker_index, condition):
        body = {"condition": condition, "expectedHolderId": self.worker_ids[worker_index]}
        self.send_request("POST", f"{self.device_url}/return", body)

    @rule()
    def complete_repair(self):
        self.send_request("POST", f"{self.device_url}/complete-repair")

    # Retiring is final, so an early one would leave the remaining steps without effect.
    @precondition(lambda self: self.event_count >= 5)
    @rule()
    def retire_device(self):
        self.send_request("POST", f"{self.device_url}/retire")

    @rule(target=handover_ids, is_approved_at_once=strategies.booleans())
    def request_handover_as_each_worker(self, is_approved_at_once):
        responses = [
            self.send_request(
                "POST",
                "/handovers",
                {"deviceId": self.device_id, "toUserId": recipient_id, "reason": "Shift change"},
                headers,
            )
            for headers, recipient_id in zip(
                self.worker_headers, self.worker_ids[::-1], strict=True
            )
        ]
        created_ids = [response["id"] for response in responses if "id" in response]
        if created_ids and is_approved_at_once:
            self.decide_handover(created_ids[0], "approve")
        return multiple(*created_ids)

    @rule(handover_id=handover_ids, action=strategies.sampled_from(["approve", "reject"]))
    def decide_handover(self, handover_id, action):
        self.send_request("POST", f"/handovers/{handover_id}/{action}")

    @rule(handover_id=handover_ids, worker_index=WORKER_INDEXES)
    def cancel_handover(self, handover_id, worker_index):
        url = f"/handovers/{handover_id}/cancel"
        self.send_request("POST", url, headers=self.worker_headers[worker_index])

    @invariant()
    def assert_events_add_up_to_device(self):
        device = self.send_request("GET", self.device_url)
        events = self.send_request("GET", f"{self.device_url}/events")["items"]
        counts = self.send_request("GET", "/devices/counts")
        self.event_count = len(events)

        assert replay_events(reversed(events)) == (device["status"], device["holderId"])
        assert Counter(counts) == Counter(self.other_device_counts) + Counter([device["status"]])


async def test_events_add_up_to_status_and_holder(
    client, storekeeper_headers, worker, recipient, create_headers
):
    event_loop = asyncio.get_running_loop()
    worker_headers = {str(user.id): await create_headers(user) for user in (worker, recipient)}

    def send_request(method, url, body=None, headers=storekeeper_headers):
        request = client.request(method, url, json=body, headers=headers)
        return asyncio.run_coroutine_threadsafe(request, event_loop).result().json()

    # Hypothesis is synchronous, so it runs in a thread while the event loop serves its requests.
    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: CustodyMachine(send_request, worker_headers),
        settings=MACHINE_SETTINGS,
    )
