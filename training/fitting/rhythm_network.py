"""One network for beats, downbeats and tempo. Its features are [batch, steps, channels]."""

import math

import torch
from torch import Tensor, nn
from torch.nn import functional as F

from .material import Layout

FINE_CHANNELS = 32
COARSE_CHANNELS = 48
# The tempo is judged by how each series repeats at these lags, in beats.
LAG_BEATS = (1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1, 3 / 2, 2, 3, 4, 6, 8)
LEARNED_SERIES = 5
SERIES = 2 * LEARNED_SERIES + 6
LAG_COUNT = 384
TEMPO_UNITS = 48
TEMPO_KNOTS = 10
LONGEST_LOOP_SEC = 50


def _neighbors(x: Tensor, reach: int) -> Tensor:
    padded = F.pad(x, (0, 0, reach, reach))
    return torch.cat([padded[:, : -2 * reach], x, padded[:, 2 * reach :]], 2)


class Block(nn.Module):
    def __init__(self, channels: int, reach: int) -> None:
        super().__init__()
        self.reach = reach
        self.time = nn.Linear(3 * channels, channels)
        self.mix = nn.Linear(channels, channels)

    def forward(self, x: Tensor) -> Tensor:
        heard = F.relu(self.time(_neighbors(x, self.reach)))
        if self.training:
            heard = heard * F.dropout(torch.ones_like(heard[:, :1]), 0.1)
        mixed: Tensor = self.mix(heard)
        return x + mixed


def _autocorrelate(series: Tensor, block: int) -> Tensor:
    """From [rows, steps] to [rows, LAG_COUNT], by one matrix product, since ONNX's FFT is slow."""
    rows = series.shape[0]
    blocks = series.reshape(rows, -1, block)
    count, reach = blocks.shape[1], LAG_COUNT // block
    padded = F.pad(blocks, (0, 0, 0, reach))
    products = blocks.transpose(1, 2) @ torch.cat(
        [padded[:, ahead : ahead + count] for ahead in range(reach + 1)], 2
    )
    # Row i holds lag l in column i + l. Rows that are one longer bring each lag into one column.
    skewed = F.pad(products.flatten(1), (0, block)).view(rows, block, -1)
    return skewed.sum(1)[:, :LAG_COUNT]


class TempoHead(nn.Module):
    """Scores each tempo with the same small network, and then "no steady beat"."""

    tempi: Tensor
    lags: Tensor
    lag_shares: Tensor
    knots: Tensor

    def __init__(self, layout: Layout) -> None:
        super().__init__()
        self.block = layout.step_multiple
        tempi = torch.tensor(layout.tempi)
        lags = (60 * layout.steps_per_sec / tempi[:, None] * torch.tensor(LAG_BEATS)).flatten()
        places = torch.linspace(0, TEMPO_KNOTS - 1, len(tempi))[:, None]
        self.register_buffer("tempi", tempi)
        self.register_buffer("lags", lags.long().clamp(max=LAG_COUNT))
        self.register_buffer("lag_shares", lags.frac()[:, None])
        self.register_buffer("knots", F.relu(1 - (places - torch.arange(TEMPO_KNOTS)).abs()))
        self.from_lags = nn.Linear(len(LAG_BEATS) * SERIES, TEMPO_UNITS)
        self.from_tempo = nn.Linear(TEMPO_KNOTS + 4, TEMPO_UNITS)
        self.from_texture = nn.Linear(COARSE_CHANNELS + SERIES + 1, TEMPO_UNITS)
        self.score = nn.Sequential(
            nn.ReLU(), nn.Linear(TEMPO_UNITS, TEMPO_UNITS), nn.ReLU(), nn.Linear(TEMPO_UNITS, 1)
        )
        self.no_beat = nn.Sequential(
            nn.Linear(COARSE_CHANNELS + SERIES + 1, TEMPO_UNITS),
            nn.ReLU(),
            nn.Linear(TEMPO_UNITS, 1),
        )

    def _loop_fit(self, seconds: Tensor) -> Tensor:
        """How near the whole file is to 2, 4, 8… bars, or to any whole number of them."""
        beats = (seconds[:, None] - 0.02) * self.tempi / 60
        octaves = torch.log(beats) / math.log(2)
        even = torch.exp(-(((octaves - octaves.round()) / 0.008) ** 2))
        whole = torch.exp(-((((beats / 4).round() * 4 / beats - 1) / 0.005) ** 2))
        fits = torch.stack([even, even * (octaves - 4.5), whole, torch.ones_like(even)], 2)
        return 2 * fits * (seconds < LONGEST_LOOP_SEC)[:, None, None]

    def forward(
        self, series: Tensor, features: Tensor, sounding: Tensor, seconds: Tensor
    ) -> Tensor:
        batch = series.shape[0]
        length = sounding.sum(1) + 1
        centered = (series - ((series * sounding).sum(1) / length)[:, None]) * sounding
        rows = torch.cat([centered, sounding], 2).transpose(1, 2).flatten(0, 1)
        products, overlap = (
            _autocorrelate(rows, self.block).view(batch, -1, LAG_COUNT).split([SERIES, 1], 1)
        )
        power = products[..., :1] + 1e-3 * length[..., None]
        taper = (overlap / length[..., None]).clamp(min=0.3)
        by_lag = F.pad(products / power / taper, (0, 2)).transpose(1, 2)
        at_lags = torch.lerp(
            by_lag.index_select(1, self.lags),
            by_lag.index_select(1, self.lags + 1),
            self.lag_shares,
        )

        mean = (features * sounding[:, ::2]).sum(1) * 2 / length
        strengths = 0.2 * torch.log(power[..., 0] / length)
        texture = torch.cat(
            [F.dropout(mean, 0.2, self.training), strengths, torch.log(length / 500)], 1
        )
        tempo = torch.cat([self.knots.expand(batch, -1, -1), self._loop_fit(seconds)], 2)
        hidden = self.from_lags(3 * at_lags.view(batch, self.tempi.shape[0], -1))
        hidden = hidden + self.from_tempo(tempo) + self.from_texture(texture)[:, None]
        return 3 * torch.cat([self.score(hidden)[..., 0], self.no_beat(texture)], 1)


def _pooled(x: Tensor, size: int) -> Tensor:
    return F.avg_pool1d(x, size)


def _rises(x: Tensor, steps: int) -> Tensor:
    return F.relu(x - F.pad(x, (0, 0, steps, 0))[:, :-steps])


class RhythmNetwork(nn.Module):
    input_names = ("steps", "seconds")
    output_names = ("beats", "tempi")

    def __init__(self, layout: Layout) -> None:
        super().__init__()
        self.bands = layout.band_count
        self.entry = nn.Linear(layout.step_width + self.bands // 8, FINE_CHANNELS)
        self.onsets = nn.Sequential(Block(FINE_CHANNELS, 1), Block(FINE_CHANNELS, 2))
        self.down = nn.Linear(2 * FINE_CHANNELS, COARSE_CHANNELS)
        self.pattern = nn.Sequential(
            *(Block(COARSE_CHANNELS, reach) for reach in (1, 2, 4, 8, 16, 32, 48, 11, 5))
        )
        self.up = nn.Linear(COARSE_CHANNELS, 2 * FINE_CHANNELS)
        self.timing = Block(FINE_CHANNELS, 1)
        self.early_series = nn.Linear(FINE_CHANNELS, LEARNED_SERIES)
        self.late_series = nn.Linear(FINE_CHANNELS, LEARNED_SERIES + 2)
        self.tempo = TempoHead(layout)

    def forward(self, steps: Tensor, seconds: Tensor) -> tuple[Tensor, Tensor]:
        """Gives each step's logits of a beat and a downbeat, and the logits of the tempi."""
        batch = steps.shape[0]
        bands, changes = steps[..., : self.bands], steps[..., self.bands :]
        levels = torch.log1p(100 * bands)
        flux = _pooled(_rises(levels, 1), 2)
        accents = _rises(_pooled(bands, 8).sqrt(), 2)
        heard = torch.cat(
            [0.4 * _pooled(levels, 2) - 0.5, 3 * flux, 8 * accents, 3 * changes - 1], 2
        )
        early = self.onsets(self.entry(heard))
        coarse = self.pattern(self.down(early.reshape(batch, -1, 2 * FINE_CHANNELS)))
        late = self.late_series(self.timing(early + self.up(coarse).view(batch, -1, FINE_CHANNELS)))
        beats = 2 * late[..., :2] - 2

        plain = [
            flux.mean(2, keepdim=True),
            flux[..., :3].mean(2, keepdim=True),
            accents[..., 5:6],
            changes[..., 3:4],
        ]
        learned = [
            F.softplus(self.early_series(early)),
            torch.tanh(late[..., 2:]),
            torch.sigmoid(beats),
        ]
        series = torch.cat([*learned, 3 * torch.cat(plain, 2)], 2)
        loudest = F.max_pool1d(bands.amax(2)[:, None], 65, 1, 32).transpose(1, 2)
        return beats, self.tempo(series, coarse, torch.tanh(40 * loudest), seconds)
