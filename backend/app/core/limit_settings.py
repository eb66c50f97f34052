"""Rate and usage limits. docs/operating.md gives the reason for each default."""

from pydantic import PositiveInt
from pydantic_settings import BaseSettings


class LimitSettings(BaseSettings):
    signups_per_ip_per_hour: PositiveInt = 30
    logins_per_ip_per_hour: PositiveInt = 300
    failed_logins_per_email_per_hour: PositiveInt = 20
    reset_mails_per_ip_per_hour: PositiveInt = 30
    reset_mails_per_email_per_day: PositiveInt = 10

    concurrent_meetings: PositiveInt = 3
    audio_hours_per_day: PositiveInt = 12
    server_audio_hours_per_day: PositiveInt = 2000
    summaries_per_day: PositiveInt = 200
    translations_per_day: PositiveInt = 30_000
