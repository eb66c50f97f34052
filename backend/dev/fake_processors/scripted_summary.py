"""Summaries of the script's lines, in the format that the summary prompts ask for."""

import json
import re
from typing import Any

from app.schemas.base import Lang
from dev.fake_processors.script import UNSCRIPTED_POINT, UNSCRIPTED_TOPIC, ScriptLine, Text
from dev.fake_processors.scripted_speech import find_script_line

JsonObject = dict[str, Any]

_NUMBERED_LINE = re.compile(r"^\[(\d+)\] (.*)$", re.MULTILINE)


def summarize_transcript(transcript: str, lang: Lang) -> JsonObject:
    notes = []
    for index, text in _NUMBERED_LINE.findall(transcript):
        line = find_script_line(text)
        title, point = (line.topic, line.point) if line else (UNSCRIPTED_TOPIC, UNSCRIPTED_POINT)
        notes.append(
            {
                "title": title.get_version(lang),
                "points": [point.get_version(lang)],
                "segmentIndex": int(index),
            }
        )
        if line and line.action_item:
            notes.append(_build_action_item(line, int(index), lang))
    return _merge_notes(notes)


def group_headings(headings: str) -> JsonObject:
    numbers_by_heading: dict[str, list[int]] = {}
    for number, heading in _NUMBERED_LINE.findall(headings):
        numbers_by_heading.setdefault(heading, []).append(int(number))
    return {"groups": list(numbers_by_heading.values())}


def merge_note_lines(note_lines: str) -> JsonObject:
    return _merge_notes([json.loads(line) for line in note_lines.splitlines()])


def _merge_notes(notes: list[JsonObject]) -> JsonObject:
    topics: dict[str, JsonObject] = {}
    action_items: dict[str, JsonObject] = {}
    for note in notes:
        if "title" in note:
            topic = topics.setdefault(note["title"], note)
            topic["points"] = list(dict.fromkeys(topic["points"] + note["points"]))
        else:
            action_items.setdefault(note["text"], note)
    return {"topics": list(topics.values()), "actionItems": list(action_items.values())}


def _build_action_item(line: ScriptLine, segment_index: int, lang: Lang) -> JsonObject:
    def get_version(text: Text | None, version_lang: Lang) -> str | None:
        return text.get_version(version_lang) if text else None

    item = line.action_item
    assert item is not None
    return {
        "text": item.text.get_version(lang),
        "ownerQuote": get_version(item.owner, line.spoken_lang),
        "owner": get_version(item.owner, lang),
        "dueDateQuote": get_version(item.due_date, line.spoken_lang),
        "dueDate": get_version(item.due_date, lang),
        "segmentIndex": segment_index,
    }
