import pytest

from app.schemas.summary import SummaryTranslationRequest
from app.services.processors import InvalidOutputError, open_processors
from app.services.summary.translation import translate_summary
from dev.fake_processors import run_fake_processors
from tests.services.summary.builders import build_action_item, build_draft, build_topic
from tests.stub_processor import build_processor_settings

REQUEST = SummaryTranslationRequest(
    summary_lang="zh",
    summary=build_draft(action_items=[build_action_item(dueDate="Friday", segmentIndex=4)]),
)
ANSWER = {"t3": "周五", "t2": "发送报价单", "t1": "价格已确定。", "t0": "价格"}


async def test_structure_is_kept_whatever_the_answer_order(stub, stub_processors):
    stub.queue_completion(ANSWER)
    assert (await translate_summary(stub_processors, REQUEST)).model_dump() == {
        "topics": [{"title": "价格", "points": ["价格已确定。"], "segmentIndex": 0}],
        "actionItems": [
            {"text": "发送报价单", "owner": None, "dueDate": "周五", "segmentIndex": 4}
        ],
        "model": "test-summary",
    }


@pytest.mark.parametrize(
    "answer",
    [{"t0": "价格"}, ANSWER | {"t1": " "}, dict.fromkeys(ANSWER, "This is English.")],
    ids=["missing text", "empty text", "wrong language"],
)
async def test_unusable_answer_fails(stub, stub_processors, answer):
    stub.queue_completion(answer)
    with pytest.raises(InvalidOutputError):
        await translate_summary(stub_processors, REQUEST)


async def test_long_summary_keeps_its_order_across_requests():
    points = [f"Item {index}" for index in range(400)]
    request = SummaryTranslationRequest(
        summary_lang="zh", summary=build_draft([build_topic(points=points)])
    )
    async with (
        run_fake_processors(translate=lambda text, lang: f"这是 {text}") as url,
        open_processors(build_processor_settings(url)) as processors,
    ):
        summary = await translate_summary(processors, request)
    assert summary.topics[0].points == [f"这是 {point}" for point in points]


async def test_batch_of_owner_names_is_not_wrong_language():
    points = [f"第 {index} 项" for index in range(48)]
    summary = build_draft([build_topic(points=points)], [build_action_item(owner="Anh Tuấn")])
    request = SummaryTranslationRequest(summary_lang="en", summary=summary)

    def translate(text, lang):
        return text if text == "Anh Tuấn" else "This is English."

    async with (
        run_fake_processors(translate=translate) as url,
        open_processors(build_processor_settings(url)) as processors,
    ):
        response = await translate_summary(processors, request)
    assert response.action_items[0].owner == "Anh Tuấn"
