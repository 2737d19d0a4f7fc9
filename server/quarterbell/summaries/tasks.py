from celery import shared_task

from quarterbell.core.runtime import get_process_runtime
from quarterbell.summaries import service
from quarterbell.summaries.extractive.summarizer import ExtractiveSummarizer
from quarterbell.summaries.language_model.client import ChatClient
from quarterbell.summaries.language_model.summarizer import LanguageModelSummarizer
from quarterbell.summaries.settings import SummarizerSettings
from quarterbell.summaries.summarizer import Summarizer

BEAT_SCHEDULE: dict[str, object] = {}


def create_summarizer(settings: SummarizerSettings) -> Summarizer:
    if settings.summarizer_url is None:
        return ExtractiveSummarizer()
    client = ChatClient(
        base_url=settings.summarizer_url,
        model=settings.summarizer_model,
        api_key=settings.summarizer_api_key,
        timeout_seconds=settings.summarizer_timeout_seconds,
    )
    return LanguageModelSummarizer(client, settings.summarizer_context_tokens)


@shared_task(name=service.BUILD_TASK_NAME)
def build_summary(transcript_id: str) -> None:
    summarizer = create_summarizer(SummarizerSettings())
    service.build_summary(get_process_runtime(), transcript_id, summarizer)
