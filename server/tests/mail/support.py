from plana.database import db
from plana.mail.queue import MailContent, queue_mail


def queue_message(recipient="maya@example.org", subject="Welcome", paragraph="Hello."):
    queue_mail(recipient, MailContent(subject, [paragraph]))
    db.session.commit()
