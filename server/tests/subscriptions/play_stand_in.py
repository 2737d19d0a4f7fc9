"""A local HTTP server with Google's OAuth token route and the subscription lookup."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

ACCESS_TOKEN = "stand-in-access-token"
TOKENS_PATH = "/androidpublisher/v3/applications/app.quarterbell/purchases/subscriptionsv2/tokens/"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class PlayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.rfile.read(int(self.headers["Content-Length"]))
        self._send_json(200, {"access_token": ACCESS_TOKEN, "expires_in": 3600})

    def do_GET(self):
        if self.headers["Authorization"] == f"Bearer {ACCESS_TOKEN}":
            self._send_json(*self.server.replies.get(self.path, (404, {})))
        else:
            self._send_json(401, {})

    def _send_json(self, status, body):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


class PlayStandIn(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), PlayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.replies = {}

    def set_reply(self, purchase_token, status, body):
        self.replies[TOKENS_PATH + purchase_token] = (status, body)

    def write_service_account(self, path):
        private_key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        account = {
            "client_email": "server@example.com",
            "token_uri": f"{self.url}/token",
            "private_key": private_key.decode(),
        }
        path.write_text(json.dumps(account))
