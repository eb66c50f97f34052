import io

import soundfile

PCM = bytes(range(256)) * 100


async def send_audio(stub, processors, pcm):
    stub.queue_transcript("")
    await processors.transcription.transcribe_audio(pcm)
    return stub.requests[0]


async def test_request_has_only_portable_fields(stub, stub_processors):
    request = await send_audio(stub, stub_processors, PCM)
    del request["file"]
    assert request == {"model": b"test-transcription", "response_format": b"json", "prompt": b""}


async def test_audio_arrives_intact_as_wav(stub, stub_processors):
    request = await send_audio(stub, stub_processors, PCM)
    samples, sample_rate = soundfile.read(io.BytesIO(request["file"]), dtype="int16")
    assert (samples.tobytes(), sample_rate) == (PCM, 16_000)


async def test_short_audio_is_padded_to_200_ms(stub, stub_processors):
    request = await send_audio(stub, stub_processors, PCM[:3200])
    assert soundfile.info(io.BytesIO(request["file"])).duration == 0.2
