import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest


class ChatHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        statements = json.loads(body["messages"][-1]["content"])
        choice = {
            "message": {"role": "assistant", "content": self.server.build_content(statements)},
            "finish_reason": self.server.finish_reason,
        }
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(json.dumps({"choices": [choice]}).encode())


class ChatServer(HTTPServer):
    """A chat-completions stand-in. By default it quotes the first and last statement."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ChatHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.status = 200
        self.finish_reason = "stop"
        self.reply_overrides = {}

    def build_content(self, statements):
        reply = {
            "headline": statements[0],
            "financials": [statements[-1]],
            "highlights": [],
            "risks": [],
            "guidance": [],
        }
        return json.dumps(reply | self.reply_overrides)


@pytest.fixture
def chat_server():
    with ChatServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
