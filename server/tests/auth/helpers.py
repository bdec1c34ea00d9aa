"""Calls the sign-in routes as the app does."""

import re

EMAIL = "thandi@example.com"


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/request", json={"email": email, **fields})


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def extract_code(mail_body):
    return re.search(r"\b\d{6}\b", mail_body).group()


def receive_code(client, email=EMAIL):
    assert request_code(client, email).status_code == 204
    return extract_code(client.app.state.context.adapters.mailer.sent_mails[-1].body)


def sign_in(client, email=EMAIL):
    return verify_code(client, receive_code(client, email), email).json()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
