"""The text of the sign-in mail. The translations are model-written."""

from typing import NamedTuple

from tsela.sync.row_data import Language


class MailTemplate(NamedTuple):
    subject: str
    body: str


SIGN_IN_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        "Your Tsela code: {code}",
        "Your Tsela sign-in code is:\n\n{code}\n\n"
        "Type it into the app within {minutes} minutes. Do not share it with anyone.\n\n"
        "If you did not ask for this code, you can ignore this email.\n",
    ),
    Language.AFRIKAANS: MailTemplate(
        "Jou Tsela-kode: {code}",
        "Jou Tsela-aanmeldkode is:\n\n{code}\n\n"
        "Tik dit binne {minutes} minute in die toep in. Moet dit met niemand deel nie.\n\n"
        "As jy nie hierdie kode aangevra het nie, kan jy hierdie e-pos ignoreer.\n",
    ),
    Language.ISIZULU: MailTemplate(
        "Ikhodi yakho ye-Tsela: {code}",
        "Ikhodi yakho yokungena ku-Tsela ithi:\n\n{code}\n\n"
        "Yifake ku-app ingakapheli imizuzu engu-{minutes}. Ungayiniki muntu.\n\n"
        "Uma ungazange uyicele le khodi, ungayiziba le imeyili.\n",
    ),
    Language.ISIXHOSA: MailTemplate(
        "Ikhowudi yakho ye-Tsela: {code}",
        "Ikhowudi yakho yokungena ku-Tsela ithi:\n\n{code}\n\n"
        "Yifake kwi-app ingekapheli imizuzu eyi-{minutes}. Musa ukuyinika omnye umntu.\n\n"
        "Ukuba khange uyicele le khowudi, musa ukuyihoya le imeyile.\n",
    ),
}
