"""One network for chords and keys.

Its features are laid out as [12 pitch classes, channels, batch, frames], and every layer treats
the pitch classes alike. So it hears only intervals, and what it learns in one key holds in all.
"""

import math

import torch
from torch import Tensor, nn
from torch.nn import functional as F

from .material import Layout

CHANNELS = 48
KEY_CHANNELS = 24
NOTE_CHANNELS = 12
OCTAVES = 7
# The key hears the chords and little else, so that it cannot learn each recording by its sound.
FREE_KEY_INPUTS = 5
DOMINANT_SEVENTH = 2


def _fourier_basis() -> Tensor:
    """Six pairs of rows. A rotation of the pitch classes only mixes the two rows of a pair."""
    angles = torch.arange(12) * math.pi / 6
    rows = [torch.ones(12), torch.cos(6 * angles)]
    rows += [wave(cycles * angles) for cycles in range(1, 6) for wave in (torch.cos, torch.sin)]
    return F.normalize(torch.stack(rows), dim=1)


def _weights(outputs: int, inputs: int, gain: float) -> nn.Parameter:
    return nn.Parameter(torch.randn(outputs, inputs) * gain / math.sqrt(inputs))


class AcrossIntervals(nn.Module):
    """A circular convolution over the pitch classes. In the Fourier basis it costs a sixth."""

    basis: Tensor
    rotations: Tensor

    def __init__(self, inputs: int, outputs: int, gain: float = 1.0) -> None:
        super().__init__()
        basis = _fourier_basis()
        pairs = basis.view(6, 2, 12)
        rotations = torch.stack(
            [pairs @ pairs.roll(shift, 2).transpose(1, 2) for shift in range(12)]
        )
        self.register_buffer("basis", basis)
        self.register_buffer("rotations", rotations.view(12, 24))
        self.inputs, self.outputs = inputs, outputs
        self.weight = _weights(outputs, 12 * inputs, gain)
        self.bias = nn.Parameter(torch.zeros(outputs))

    def forward(self, x: Tensor) -> Tensor:
        blocks = (self.weight.view(-1, 12) @ self.rotations).view(
            self.outputs, self.inputs, 6, 2, 2
        )
        blocks = blocks.permute(2, 3, 0, 4, 1).reshape(6, 2 * self.outputs, 2 * self.inputs)
        spectrum = blocks @ (self.basis @ x.reshape(12, -1)).view(6, 2 * self.inputs, -1)
        mixed = (self.basis.t() @ spectrum.view(12, -1)).view(12, self.outputs, x.shape[2], -1)
        return mixed + self.bias.view(-1, 1, 1)


class AlongTime(nn.Module):
    """A convolution over the frame itself and, with a `reach`, the two that far away."""

    def __init__(self, inputs: int, outputs: int, reach: int = 0, gain: float = 1.4) -> None:
        super().__init__()
        self.inputs, self.reach = inputs, reach
        self.weight = _weights(outputs, inputs * (3 if reach else 1), gain)
        self.bias = nn.Parameter(torch.zeros(outputs))

    def forward(self, x: Tensor) -> Tensor:
        kernel = self.weight.view(self.bias.shape[0], self.inputs, 1, -1)
        return F.conv2d(
            x, kernel, self.bias, padding=(0, self.reach), dilation=(1, max(1, self.reach))
        )


class Block(nn.Module):
    def __init__(self, channels: int, reach: int) -> None:
        super().__init__()
        self.time = AlongTime(channels, channels, reach)
        self.intervals = AcrossIntervals(channels, channels, gain=0.4)

    def forward(self, x: Tensor) -> Tensor:
        return F.relu(x + self.intervals(F.relu(self.time(x), inplace=True)), inplace=True)


def _by_class(x: Tensor) -> Tensor:
    """From [12, kinds, batch, frames] to [batch, frames, kinds × 12]."""
    return x.permute(2, 3, 1, 0).flatten(2)


def _loudness(pitches: Tensor) -> Tensor:
    return torch.tanh(1.5 * pitches.square().sum(2).sqrt())


class KeyBranch(nn.Module):
    """Hears each frame in the light of the whole window, at half the frame rate."""

    def __init__(self, inputs: int) -> None:
        super().__init__()
        self.entry = AcrossIntervals(inputs, KEY_CHANNELS, gain=2)
        self.before = nn.Sequential(Block(KEY_CHANNELS, 1), Block(KEY_CHANNELS, 3))
        self.attention = AlongTime(KEY_CHANNELS, 1, gain=0.1)
        self.context = nn.Sequential(
            AcrossIntervals(KEY_CHANNELS, KEY_CHANNELS, gain=1.4),
            nn.ReLU(),
            AcrossIntervals(KEY_CHANNELS, KEY_CHANNELS, gain=0.5),
        )
        self.after = Block(KEY_CHANNELS, 7)
        self.scores = AlongTime(KEY_CHANNELS, 2, gain=0.3)

    def forward(self, heard: Tensor, loudness: Tensor) -> tuple[Tensor, Tensor]:
        x = self.before(F.relu(self.entry(F.avg_pool2d(heard, (1, 2)))))
        weights = torch.sigmoid(self.attention(x).mean((0, 1))) * F.avg_pool1d(loudness[None], 2)[0]
        mean = (x * weights).sum(3, keepdim=True) / (weights.sum(1, keepdim=True) + 1e-3)
        x = self.after(F.relu(x + self.context(mean)))
        scores = F.interpolate(self.scores(x), scale_factor=(1.0, 2.0))
        return scores, F.interpolate(weights[None], scale_factor=2.0)[0]


class KeyByChords(nn.Module):
    """A second opinion on a window's key, from the share of each chord alone.

    The key branch learns its few hundred real songs by heart. These 72 weights cannot.
    """

    def __init__(self, layout: Layout) -> None:
        super().__init__()
        triads = torch.tensor(layout.triad_of_quality)
        names = torch.arange(len(triads))
        self.kinds = torch.stack([triads == 0, triads == 1, names == DOMINANT_SEVENTH]).float()
        self.weight = nn.Parameter(torch.zeros(2, 3 * 12))

    def shares(self, pitches: Tensor, chords: Tensor, pitchedness: Tensor) -> Tensor:
        """For each tonic, the shares of the major, minor and seventh chords above it."""
        weights = (_loudness(pitches) * torch.sigmoid(pitchedness))[..., None]
        mean = (chords.softmax(2) * weights).sum(1) / (weights.sum(1) + 1e-3)
        roots = 4 * (self.kinds @ mean[:, :-1].reshape(chords.shape[0], -1, 12)).sqrt()
        above = (torch.arange(12)[:, None] + torch.arange(12)) % 12
        return roots[..., above].transpose(1, 2).flatten(2)

    def forward(self, shares: Tensor) -> Tensor:
        return F.linear(shares, self.weight).transpose(1, 2).flatten(1)


class HarmonyNetwork(nn.Module):
    input_names = ("pitches", "isLoop")
    output_names = ("chords", "keys", "keyWeights", "pitchedness", "keysByChords")

    def __init__(self, layout: Layout) -> None:
        super().__init__()
        self.qualities = len(layout.triad_of_quality)
        self.notes = nn.Conv2d(2, NOTE_CHANNELS, (7, 3), stride=(2, 1), padding=(3, 1))
        self.octaves = AlongTime(OCTAVES * NOTE_CHANNELS, CHANNELS)
        self.blocks = nn.Sequential(*(Block(CHANNELS, reach) for reach in (1, 2, 4, 8)))
        self.heads = AlongTime(CHANNELS, self.qualities + FREE_KEY_INPUTS + 2, gain=0.5)
        self.key = KeyBranch(self.qualities + FREE_KEY_INPUTS + 5)
        self.key_to_chords = AcrossIntervals(2, self.qualities, gain=0.1)
        self.key_by_chords = KeyByChords(layout)

    def forward(self, pitches: Tensor, is_loop: Tensor) -> tuple[Tensor, ...]:
        """Takes [batch, frames, bins]. Gives each frame's logits, and its weight for the key."""
        batch, frames, _ = pitches.shape
        level = pitches.square().sum(2, keepdim=True).sqrt()
        relative = pitches / (level + 0.02)
        views = torch.stack([torch.log1p(60 * pitches), torch.log1p(25 * relative)], 1).transpose(
            2, 3
        )
        notes = F.relu(self.notes(views)).view(batch, NOTE_CHANNELS * OCTAVES, 12, frames)
        heads = self.heads(
            self.blocks(F.relu(self.octaves(notes.permute(2, 1, 0, 3).contiguous())))
        )
        on_roots, free, overall = heads.split([self.qualities, FREE_KEY_INPUTS, 2], 1)
        no_chord, pitchedness = (3 * overall.mean(0)).unbind()

        def chord_logits(scores: Tensor) -> Tensor:
            return torch.cat([_by_class(scores), no_chord[..., None]], 2)

        chances = chord_logits(on_roots).softmax(2)[..., :-1].reshape(batch, frames, -1, 12)
        by_octave = relative[..., ::2].reshape(batch, frames, OCTAVES, 12)
        ranges = torch.stack([part.sum(2) for part in by_octave.split([2, 2, 3], 2)], 2)
        opening = torch.exp(-torch.arange(frames) / 6)
        form = torch.stack([opening.expand(batch, frames), is_loop[:, None].expand(batch, frames)])
        heard = [
            2 * torch.cat([chances.detach(), ranges], 2).permute(3, 2, 0, 1),
            F.dropout(torch.tanh(free), 0.2, self.training),
            0.3 * form.expand(12, 2, batch, frames),
        ]
        keys, weights = self.key(torch.cat(heard, 1), _loudness(pitches))

        key_chances = _by_class(keys).detach().softmax(2).view(batch, frames, 2, 12)
        in_key = self.key_to_chords(3 * key_chances.permute(3, 2, 0, 1))
        chords = chord_logits(on_roots + in_key)
        # A loop's few chords fit a key and its relative alike, so there only their order can tell.
        second = self.key_by_chords(self.key_by_chords.shares(pitches, chords, pitchedness)) * (
            1 - is_loop[:, None]
        )
        return chords, _by_class(keys), weights, pitchedness, second[:, None].expand(-1, frames, -1)
