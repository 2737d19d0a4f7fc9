"""The summarizer that has a language model write the lines."""

from quarterbell.summaries.language_model.client import MAX_REPLY_TOKENS, ChatClient
from quarterbell.summaries.language_model.prompt import INSTRUCTIONS, Statement, SummaryReply
from quarterbell.summaries.schemas import SummaryAuthorship, SummarySection
from quarterbell.summaries.sentences import list_management_sentences
from quarterbell.summaries.summarizer import SummarizerError, SummaryLine
from quarterbell.transcripts.schemas import TranscriptSegment

# The protocol exposes no tokenizer. English averages about 4; figures and JSON average fewer.
CHARACTERS_PER_TOKEN = 3
MAX_STATEMENT_LENGTH = 1000


class LanguageModelSummarizer:
    authorship = SummaryAuthorship.LANGUAGE_MODEL

    def __init__(self, client: ChatClient, context_tokens: int) -> None:
        self.model = client.model
        self._client = client
        prompt_length = (context_tokens - MAX_REPLY_TOKENS) * CHARACTERS_PER_TOKEN
        self._max_chunk_length = prompt_length - len(INSTRUCTIONS)

    def summarize(self, segments: list[TranscriptSegment]) -> list[SummaryLine]:
        sentences = list_management_sentences(segments)
        chunks = self._split_into_chunks(
            [
                Statement(id=index, text=sentence.get_text(segments)[:MAX_STATEMENT_LENGTH])
                for index, sentence in enumerate(sentences)
            ]
        )
        while len(chunks) > 1:
            chunks = self._condense_chunks(chunks)
        if not chunks:
            raise SummarizerError("The transcript has no statement by management to summarize")
        return [
            SummaryLine(section, line.text, sentences[line.id])
            for section, line in self._summarize_chunk(chunks[0])
        ]

    def _condense_chunks(self, chunks: list[list[Statement]]) -> list[list[Statement]]:
        """Summarize each chunk and merge the resulting lines into fewer chunks."""
        lines = [line for chunk in chunks for _, line in self._summarize_chunk(chunk)]
        merged_chunks = self._split_into_chunks(lines)
        if len(merged_chunks) >= len(chunks):
            raise SummarizerError("The partial summaries are too long to merge in the context")
        return merged_chunks

    def _summarize_chunk(self, chunk: list[Statement]) -> list[tuple[SummarySection, Statement]]:
        """Return the model's lines, without unprintable ones and those that cite an unsent id."""
        data = f"[{','.join(statement.model_dump_json() for statement in chunk)}]"
        reply = self._client.request_reply(INSTRUCTIONS, data, SummaryReply)
        sent_ids = {statement.id for statement in chunk}
        return [
            (section, line)
            for section, line in reply.iterate_lines()
            if line.id in sent_ids and line.text and line.text.isprintable()
        ]

    def _split_into_chunks(self, statements: list[Statement]) -> list[list[Statement]]:
        chunks: list[list[Statement]] = []
        remaining_length = 0
        for statement in statements:
            length = len(statement.model_dump_json()) + len(",")
            if length > remaining_length:
                chunks.append([])
                remaining_length = self._max_chunk_length
            chunks[-1].append(statement)
            remaining_length -= length
        return chunks
