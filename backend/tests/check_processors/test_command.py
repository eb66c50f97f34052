import numpy as np
import pytest
import soundfile

from app.check_processors.command import run_checks
from app.check_processors.corpus import SAMPLES_DIRECTORY, CorpusError, Recording, load_corpus
from dev.fake_processors import FakeProcessorConfig, run_fake_processors
from tests.stub_processor import build_processor_settings

PCM = bytes(32_000)


async def run_with_fake(recordings, transcript="", **config):
    fake = run_fake_processors(FakeProcessorConfig(**config), transcribe=lambda pcm: transcript)
    async with fake as url:
        return await run_checks(build_processor_settings(url), recordings)


async def test_working_processors_exit_with_0():
    assert await run_with_fake(load_corpus(SAMPLES_DIRECTORY)) == 0


@pytest.mark.parametrize("field", ["transcription_status", "translation_status", "summary_status"])
async def test_rejected_key_exits_with_1_and_advice(field, capsys):
    assert await run_with_fake([Recording("en", "Hello", PCM)], **{field: 401}) == 1
    assert "status 401: check the API key" in capsys.readouterr().out


@pytest.mark.parametrize(
    ("recording", "transcript", "expected_finding"),
    [
        (
            Recording("en", "Send the new invoice.", PCM),
            "send a new INVOICE",
            "word error rate 25.0%",
        ),
        (Recording("zh", "请周五发货。", PCM), "請週六發貨", "character error rate 20.0%"),
        (Recording("vi", "Vâng.", PCM), "", "word error rate 100.0%"),
        (Recording("zxx", "", PCM), "Thank you.", "text for 1"),
    ],
)
async def test_error_rate_is_reported(recording, transcript, expected_finding, capsys):
    await run_with_fake([recording], transcript)
    assert expected_finding in capsys.readouterr().out


def test_missing_manifest_is_named(tmp_path):
    with pytest.raises(CorpusError, match=r"manifest\.tsv"):
        load_corpus(tmp_path)


def test_wrong_sample_rate_is_rejected(tmp_path):
    soundfile.write(tmp_path / "a.wav", np.zeros(100), 44_100)
    (tmp_path / "manifest.tsv").write_text("file\tlanguage\treference_text\na.wav\ten\tHello\n")
    with pytest.raises(CorpusError, match="16000 Hz"):
        load_corpus(tmp_path)
