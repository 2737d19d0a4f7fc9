import json

import pytest
import typer

from quarterbell.summaries.command import summarize_files
from tests.transcripts.factories import build_provider_transcript


def write_transcript(directory, transcript_id):
    path = directory / f"{transcript_id}.json"
    path.write_text(json.dumps(build_provider_transcript(id=transcript_id)))
    return path


def test_one_summary_is_printed_per_file_in_order(tmp_path, capsys):
    summarize_files([write_transcript(tmp_path, "b"), write_transcript(tmp_path, "a")])

    lines = capsys.readouterr().out.splitlines()
    assert [json.loads(line)["transcriptId"] for line in lines] == ["b", "a"]


@pytest.mark.parametrize("content", [b"", b"[]", b'{"id": "a"}', b"\xff\xfe"])
def test_invalid_file_is_named_in_the_error(tmp_path, capsys, content):
    path = tmp_path / "invalid.json"
    path.write_bytes(content)

    with pytest.raises(typer.Exit):
        summarize_files([path])

    assert capsys.readouterr().err.startswith(f"{path}: Not a provider transcript")


def test_missing_file_does_not_stop_the_others(tmp_path, capsys):
    with pytest.raises(typer.Exit):
        summarize_files([tmp_path / "missing.json", write_transcript(tmp_path, "a")])

    assert json.loads(capsys.readouterr().out)["transcriptId"] == "a"
