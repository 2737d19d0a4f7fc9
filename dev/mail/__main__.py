"""The SMTP stand-in: `python -m dev.mail --smtp-port N --http-port M`."""

import typer
import uvicorn
from aiosmtpd.controller import Controller

from dev.mail.inbox import Inbox, create_inbox_app

HOST = "127.0.0.1"


def serve_inbox(smtp_port: int = typer.Option(), http_port: int = typer.Option()) -> None:
    inbox = Inbox()
    controller = Controller(inbox, hostname=HOST, port=smtp_port)
    controller.start()
    try:
        uvicorn.run(create_inbox_app(inbox), host=HOST, port=http_port, log_level="warning")
    finally:
        controller.stop()


if __name__ == "__main__":
    typer.run(serve_inbox)
